import { useTranslation } from 'react-i18next';
import { VerificationPrompt } from '../../components/account/VerificationPrompt';
import {
  Card,
  GradientScreen,
  MetricGroup,
  RetryNotice,
  OfflineBanner,
} from '../../components/common';
import { useCards } from '../../hooks/useCards';
import { useCharities } from '../../hooks/useCharities';
import { useDonationSummary } from '../../hooks/useDonations';
import { useSavedData } from '../../hooks/useOffline';
import { useProfile } from '../../hooks/useProfile';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatCount, formatMoney } from '../../utils/numbers';
import {
  AboutSection,
  GivingSection,
  PreferencesSection,
} from './AccountSections';
import { ProfileHeader } from './ProfileHeader';
import { SessionActions } from './SessionActions';

const UNKNOWN_VALUE = '–';

export const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation('account');
  const profileQuery = useProfile();
  const summaryQuery = useDonationSummary({ year: new Date().getFullYear() });
  const charitiesQuery = useCharities();
  const cardsQuery = useCards();

  const queries = [profileQuery, summaryQuery, charitiesQuery, cardsQuery];
  const { isShowingSavedData, savedAt } = useSavedData(...queries);
  const refreshProps = usePullToRefresh(...queries);

  const profile = profileQuery.data;
  const summary = summaryQuery.data;
  const metrics = [
    {
      label: t('metrics.thisYear'),
      value: summary ? formatMoney(summary.totalCents) : UNKNOWN_VALUE,
    },
    {
      label: t('metrics.donations'),
      value: summary ? formatCount(summary.donationCount) : UNKNOWN_VALUE,
    },
    {
      label: t('metrics.following'),
      value: profile ? formatCount(profile.followCount) : UNKNOWN_VALUE,
    },
  ];

  return (
    <GradientScreen
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
      header={
        <ProfileHeader
          profile={profile}
          isLoading={profileQuery.isPending}
          onEdit={() => navigation.navigate('EditProfile')}
        />
      }
      {...refreshProps}
    >
      <Card isPadded={false}>
        <MetricGroup metrics={metrics} />
      </Card>
      {queries.some(query => query.isLoadingError) && (
        <RetryNotice
          tone="danger"
          message={t('error')}
          onRetry={refreshProps.onRefresh}
        />
      )}
      {profile && !profile.isEmailVerified && (
        <VerificationPrompt email={profile.email} />
      )}
      <GivingSection charities={charitiesQuery.data} cards={cardsQuery.data} />
      <PreferencesSection profile={profile} />
      <AboutSection />
      <SessionActions />
    </GradientScreen>
  );
};
