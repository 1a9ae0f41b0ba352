import { useTranslation } from 'react-i18next';
import {
  GradientScreen,
  OfflineBanner,
  OfflineNotice,
  PromptCard,
  RetryNotice,
  SkeletonList,
} from '../../components/common';
import { useActiveCharity } from '../../hooks/useCharities';
import { useFollow } from '../../hooks/useFollow';
import { useSavedData, useWriteGuard } from '../../hooks/useOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ContributionSection } from './ContributionSection';
import { EventsSection } from './EventsSection';
import { FollowNote } from './FollowNote';
import { MerchantHeader } from './MerchantHeader';
import { OffersSection } from './OffersSection';
import { RateCard } from './RateCard';

const DetailSections = ({ detailQuery }) => {
  const { t } = useTranslation('merchants');
  if (detailQuery.isLoadingError) {
    return (
      <RetryNotice
        tone="danger"
        message={t('detail.sectionsFailed')}
        onRetry={detailQuery.refetch}
      />
    );
  }
  if (!detailQuery.data) {
    return <SkeletonList rowCount={3} />;
  }

  const { contribution, events, offers, status, timeZone } = detailQuery.data;
  const isActive = status === 'active';
  return (
    <>
      {(isActive || contribution.lastPurchaseDate) && (
        <ContributionSection contribution={contribution} timeZone={timeZone} />
      )}
      {isActive && <EventsSection events={events} timeZone={timeZone} />}
      {offers.length > 0 && <OffersSection offers={offers} />}
    </>
  );
};

export const MerchantDetails = ({ merchant, detailQuery }) => {
  const { t } = useTranslation('merchants');
  const charityName = useActiveCharity().data?.name;
  const { isFollowed, toggleFollow } = useFollow(merchant);
  const { isShowingSavedData, savedAt } = useSavedData(detailQuery);
  const refreshProps = usePullToRefresh(detailQuery);
  const { isWriteDisabled, disabledMessage } = useWriteGuard(detailQuery);
  const isShowingListRow = detailQuery.isLoadingError;

  return (
    <GradientScreen
      header={
        <MerchantHeader
          merchant={merchant}
          isFollowed={isFollowed}
          isFollowDisabled={isWriteDisabled}
          onToggleFollow={toggleFollow}
        />
      }
      banner={
        (isShowingSavedData || isShowingListRow) && (
          <OfflineBanner updatedAt={savedAt} />
        )
      }
      {...refreshProps}
    >
      {merchant.status === 'paused' ? (
        <PromptCard
          icon="pause"
          tone="neutral"
          title={t('detail.pausedTitle')}
          message={t('detail.pausedMessage')}
        />
      ) : (
        <RateCard merchant={merchant} charityName={charityName} />
      )}
      {isWriteDisabled && <OfflineNotice message={disabledMessage} />}
      <DetailSections detailQuery={detailQuery} />
      <FollowNote
        isFollowed={isFollowed}
        disabled={isWriteDisabled}
        onUnfollow={toggleFollow}
      />
    </GradientScreen>
  );
};
