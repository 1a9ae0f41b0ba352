import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadNextPage } from '../../api/pagination';
import { OfflineBanner, Screen } from '../../components/common';
import { useDonations, useDonationSummary } from '../../hooks/useDonations';
import { useSavedData } from '../../hooks/useOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatMoney } from '../../utils/numbers';
import { DonationList } from './DonationList';
import { DonationsFooter } from './DonationsFooter';
import { DonationsHeader } from './DonationsHeader';
import { FilterBar } from './FilterBar';
import { ShareSheet } from './ShareSheet';
import { SummarySection } from './SummarySection';
import { useDonationFilter } from './useDonationFilter';

/** The scroll offset at which the total has left the screen. */
const COLLAPSE_OFFSET = 120;

export const DonationsScreen = ({ navigation }) => {
  const { t } = useTranslation('donations');
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isShareOpen, setIsShareOpen] = useState(false);
  const {
    filter,
    charityLabel,
    soleCharityName,
    changeFilter,
    ...filterOptions
  } = useDonationFilter();
  const summaryQuery = useDonationSummary(filter);
  const listQuery = useDonations(filter);
  const { isShowingSavedData, savedAt } = useSavedData(summaryQuery, listQuery);
  const { isRefreshing, onRefresh } = usePullToRefresh(summaryQuery, listQuery);
  const summary = summaryQuery.data;

  const showYear = year => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    changeFilter({ year });
  };
  const openDonation = useCallback(
    ({ id }) => navigation.navigate('DonationDetail', { donationId: id }),
    [navigation],
  );
  const subtitle =
    summary &&
    t('filter.description', {
      total: formatMoney(summary.totalCents),
      charity: charityLabel,
      year: filter.year ?? t('filter.allYears'),
    });

  return (
    <Screen
      isScrollable={false}
      header={
        <DonationsHeader
          isCollapsed={isCollapsed}
          subtitle={subtitle}
          onOpenMissingDonation={() => navigation.navigate('MissingDonation')}
        />
      }
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
    >
      <DonationList
        ref={listRef}
        donations={listQuery.data}
        monthTotals={summary?.months}
        hasYearFilter={Boolean(filter.year)}
        onOpenDonation={openDonation}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        onEndReached={() => loadNextPage(listQuery)}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
        ListHeaderComponent={
          <>
            <FilterBar
              filter={filter}
              onChange={changeFilter}
              onShare={
                summary?.months.length > 0 && (() => setIsShareOpen(true))
              }
              {...filterOptions}
            />
            {!listQuery.isLoadingError && (
              <SummarySection
                key={filter.year}
                query={summaryQuery}
                year={filter.year}
              />
            )}
          </>
        }
        ListFooterComponent={
          <DonationsFooter
            listQuery={listQuery}
            summaryQuery={summaryQuery}
            year={filter.year}
            onRetry={onRefresh}
            onSelectYear={showYear}
          />
        }
      />
      <ShareSheet
        isVisible={isShareOpen}
        filter={filter}
        charityName={soleCharityName}
        totalCents={summary?.totalCents}
        onClose={() => setIsShareOpen(false)}
      />
    </Screen>
  );
};
