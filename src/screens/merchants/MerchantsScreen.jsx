import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Card,
  LargeTitleHeader,
  OfflineBanner,
  Screen,
  SegmentedControl,
} from '../../components/common';
import { useMerchants } from '../../hooks/useMerchants';
import { useSavedData } from '../../hooks/useOffline';
import { useOrigin } from '../../hooks/useOrigin';
import { useIsCompactWidth } from '../../theme';
import { describeEmptyResult } from './emptyResult';
import { MerchantFilters } from './MerchantFilters';
import { MerchantResults } from './MerchantResults';
import { OriginForm } from './OriginForm';
import { ResultsBar } from './ResultsBar';
import { useMerchantFilters } from './useMerchantFilters';

const VIEW_MODE_ICONS = { list: 'format-list-bulleted', map: 'map-outline' };

const ViewModeControl = props => {
  const { t } = useTranslation('merchants');
  // The icons would push the control under the title.
  const hasIcons = !useIsCompactWidth();
  const options = Object.entries(VIEW_MODE_ICONS).map(([value, icon]) => ({
    value,
    label: t(`view.${value}`),
    icon: hasIcons && icon,
  }));
  return (
    <SegmentedControl
      label={t('view.label')}
      options={options}
      isCompact
      {...props}
    />
  );
};

export const MerchantsScreen = () => {
  const { t } = useTranslation('merchants');
  const [viewMode, setViewMode] = useState('list');
  const [areMapFiltersExpanded, setAreMapFiltersExpanded] = useState(false);
  const [isOriginSheetVisible, setIsOriginSheetVisible] = useState(false);
  const { inputs, filters, updateInputs, clearFilters } = useMerchantFilters();
  const origin = useOrigin();
  const listQuery = useMerchants(filters, { enabled: origin.canSearch });
  const { isShowingSavedData, savedAt } = useSavedData(listQuery);

  if (origin.isOriginMissing && !isShowingSavedData) {
    return (
      <Screen header={<LargeTitleHeader title={t('title')} />}>
        <Card>
          <OriginForm origin={origin} />
        </Card>
      </Screen>
    );
  }

  const openOriginSheet = () => setIsOriginSheetVisible(true);
  const closeOriginSheet = () => setIsOriginSheetVisible(false);

  return (
    <Screen
      isScrollable={false}
      header={
        <LargeTitleHeader
          title={t('title')}
          trailing={<ViewModeControl value={viewMode} onChange={setViewMode} />}
        />
      }
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
    >
      {(viewMode === 'list' || areMapFiltersExpanded) && (
        <MerchantFilters inputs={inputs} onChange={updateInputs} />
      )}
      <ResultsBar
        result={listQuery.data}
        viewMode={viewMode}
        inputs={inputs}
        isLocating={origin.isLocating}
        onChange={updateInputs}
        onChangeOrigin={openOriginSheet}
      />
      <MerchantResults
        viewMode={viewMode}
        listQuery={listQuery}
        filters={filters}
        emptyResult={describeEmptyResult(t, {
          filters,
          onWiden: radiusKm => updateInputs({ radiusKm }),
          onClearFilters: clearFilters,
          onChangeOrigin: openOriginSheet,
        })}
        coordinates={origin.coordinates}
        areFiltersExpanded={areMapFiltersExpanded}
        onToggleFilters={() => setAreMapFiltersExpanded(!areMapFiltersExpanded)}
      />
      <BottomSheet
        isVisible={isOriginSheetVisible}
        label={t('origin.change')}
        onClose={closeOriginSheet}
      >
        <OriginForm origin={origin} onDone={closeOriginSheet} />
      </BottomSheet>
    </Screen>
  );
};
