import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  ErrorState,
  Footnote,
  IconButton,
  ListGroup,
  NavigationHeader,
  Notice,
  OfflineBanner,
  OfflineFootnote,
  Screen,
  Section,
  SkeletonList,
} from '../../components/common';
import { MAX_CHARITY_COUNT, useCharities } from '../../hooks/useCharities';
import { useSavedData, useWriteGuard } from '../../hooks/useOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { RaisedTotalCard } from './RaisedTotalCard';
import {
  RemovableCharityRow,
  SelectableCharityRow,
} from './SupportedCharityRow';
import { useCharityRemoval, useCharitySelection } from './useCharityActions';

const SupportedCharities = ({ charities, isEditing, guardWrite }) => {
  const { t } = useTranslation('charities');
  const { activeCharity, selectCharity } = useCharitySelection(charities);
  const { requestRemoval, sheetProps } = useCharityRemoval({
    charities,
    activeCharity,
  });
  const [swipedCharityId, setSwipedCharityId] = useState(null);
  const CharityRow = isEditing ? RemovableCharityRow : SelectableCharityRow;
  return (
    <>
      {activeCharity && <RaisedTotalCard charity={activeCharity} />}
      {activeCharity?.active === false && (
        <Notice
          tone="danger"
          message={t('closedMessage', { name: activeCharity.name })}
        />
      )}
      <Section
        title={t('listTitle')}
        detail={t('charityCount', {
          charityCount: charities.length,
          maxCount: MAX_CHARITY_COUNT,
        })}
      >
        <ListGroup>
          {charities.map(charity => (
            <CharityRow
              key={charity.id}
              charity={charity}
              isActive={charity === activeCharity}
              isLastSwiped={charity.id === swipedCharityId}
              onSwipe={() => setSwipedCharityId(charity.id)}
              onSelect={guardWrite(() => selectCharity(charity))}
              onRemove={guardWrite(() => requestRemoval(charity))}
            />
          ))}
        </ListGroup>
      </Section>
      <Footnote>{t(isEditing ? 'editHint' : 'selectHint')}</Footnote>
      <ConfirmationSheet {...sheetProps} />
    </>
  );
};

const AddCharityFooter = ({ charityCount, writeGuard, onPress }) => {
  const { t } = useTranslation('charities');
  const { isWriteDisabled, disabledMessage } = writeGuard;
  const isAtLimit = charityCount >= MAX_CHARITY_COUNT;
  return (
    <>
      {isWriteDisabled && <OfflineFootnote message={disabledMessage} />}
      {isAtLimit && !isWriteDisabled && (
        <Footnote isCentered>
          {t('limitReached', { maxCount: MAX_CHARITY_COUNT })}
        </Footnote>
      )}
      <Button
        label={t('add')}
        icon="plus"
        disabled={isWriteDisabled || isAtLimit}
        onPress={onPress}
      />
    </>
  );
};

export const CharitiesScreen = ({ navigation }) => {
  const { t } = useTranslation('charities');
  const [isEditing, setIsEditing] = useState(false);
  const charitiesQuery = useCharities();
  const { isShowingSavedData, savedAt } = useSavedData(charitiesQuery);
  const writeGuard = useWriteGuard(charitiesQuery);
  const refreshProps = usePullToRefresh(charitiesQuery);
  const charities = charitiesQuery.data;

  const editButton = (
    <IconButton
      icon={isEditing ? 'check' : 'pencil-outline'}
      label={t(isEditing ? 'common:done' : 'edit')}
      onPress={() => setIsEditing(!isEditing)}
    />
  );

  return (
    <Screen
      header={
        <NavigationHeader
          title={t('title')}
          trailing={charities && editButton}
        />
      }
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
      footer={
        charities && (
          <AddCharityFooter
            charityCount={charities.length}
            writeGuard={writeGuard}
            onPress={() => navigation.navigate('CharitySearch')}
          />
        )
      }
      {...refreshProps}
    >
      {charitiesQuery.isPending && <SkeletonList rowCount={4} />}
      {charitiesQuery.isLoadingError && (
        <ErrorState title={t('loadFailed')} onRetry={charitiesQuery.refetch} />
      )}
      {charities && (
        <SupportedCharities
          charities={charities}
          isEditing={isEditing}
          guardWrite={writeGuard.guardWrite}
        />
      )}
    </Screen>
  );
};
