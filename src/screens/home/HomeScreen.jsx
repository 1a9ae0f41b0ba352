import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  GradientScreen,
  LargeTitleHeader,
  OfflineBanner,
  Screen,
} from '../../components/common';
import { useCards } from '../../hooks/useCards';
import { useActiveCharity } from '../../hooks/useCharities';
import {
  useDonationSummary,
  useRecentDonations,
} from '../../hooks/useDonations';
import { useFollowedEvents } from '../../hooks/useEvents';
import { useSavedData } from '../../hooks/useOffline';
import { useProfile } from '../../hooks/useProfile';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ActiveCharityCard } from './ActiveCharityCard';
import { CardPrompt } from './CardPrompt';
import { GreetingRow } from './GreetingRow';
import { RecentDonations } from './RecentDonations';
import { UpcomingEvents } from './UpcomingEvents';
import { HEART_CENTER, YearTotal } from './YearTotal';

/** Every query starts on the first render: none depends on the result of another. */
export const HomeScreen = () => {
  const { t } = useTranslation('home');
  const now = new Date();
  const profileQuery = useProfile();
  const summaryQuery = useDonationSummary({ year: now.getFullYear() });
  const charityQuery = useActiveCharity();
  const cardsQuery = useCards();
  const eventsQuery = useFollowedEvents();
  const donationsQuery = useRecentDonations();

  const queries = [
    profileQuery,
    summaryQuery,
    charityQuery,
    cardsQuery,
    eventsQuery,
    donationsQuery,
  ];
  const { isShowingSavedData, savedAt } = useSavedData(...queries);
  const refreshProps = usePullToRefresh(...queries);

  if (
    summaryQuery.isLoadingError &&
    charityQuery.isLoadingError &&
    donationsQuery.isLoadingError
  ) {
    return (
      <Screen header={<LargeTitleHeader title={t('title')} />}>
        <ErrorState
          title={t('error.title')}
          message={t('error.message')}
          onRetry={refreshProps.onRefresh}
        />
      </Screen>
    );
  }

  return (
    <GradientScreen
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
      ringsCenter={HEART_CENTER}
      header={
        <>
          <GreetingRow
            displayName={profileQuery.data?.displayName}
            isNewSupporter={donationsQuery.data?.length === 0}
            now={now}
          />
          <YearTotal
            query={summaryQuery}
            hasNoCard={cardsQuery.data?.length === 0}
            now={now}
          />
        </>
      }
      {...refreshProps}
    >
      <ActiveCharityCard query={charityQuery} />
      <CardPrompt query={cardsQuery} />
      <UpcomingEvents
        query={eventsQuery}
        hasFollows={profileQuery.data?.followCount > 0}
      />
      <RecentDonations query={donationsQuery} />
    </GradientScreen>
  );
};
