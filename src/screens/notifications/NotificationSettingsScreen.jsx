import { useTranslation } from 'react-i18next';
import { VerificationPrompt } from '../../components/account/VerificationPrompt';
import {
  ErrorState,
  Footnote,
  IconTile,
  ListGroup,
  ListItem,
  NavigationHeader,
  OfflineBanner,
  Screen,
  Section,
  SkeletonList,
  SwitchIndicator,
} from '../../components/common';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';
import { useSavedData, useWriteGuard } from '../../hooks/useOffline';
import { usePreferences, useSetPreference } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { usePushPermission } from '../../hooks/usePushPermission';

const PreferenceSwitch = ({
  name,
  icon,
  preferencesQuery,
  disabled = false,
}) => {
  const { t } = useTranslation('notifications');
  const { mutate: setPreference } = useSetPreference();
  const { guardWrite } = useWriteGuard(preferencesQuery);
  const isChecked = preferencesQuery.data[name] && !disabled;
  return (
    <ListItem
      role="switch"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={guardWrite(() => setPreference({ name, isEnabled: !isChecked }))}
      leading={<IconTile icon={icon} tone={disabled ? 'neutral' : 'accent'} />}
      title={t(`settings.${name}.title`)}
      titleColor={disabled ? 'onSurfaceVariant' : undefined}
      subtitle={t(`settings.${name}.subtitle`)}
      trailing={<SwitchIndicator isChecked={isChecked} disabled={disabled} />}
    />
  );
};

const PreferenceSections = ({ preferencesQuery }) => {
  const { t } = useTranslation('notifications');
  const { data: profile } = useProfile();
  const { status = 'granted', enablePush } = usePushPermission();
  const pushProps = { preferencesQuery, disabled: status === 'denied' };

  return (
    <>
      {status !== 'granted' && (
        <PushPermissionCard status={status} onPress={enablePush} />
      )}
      <Section title={t('settings.push')}>
        <ListGroup>
          <PreferenceSwitch
            name="pushDonation"
            icon="hand-heart"
            {...pushProps}
          />
          <PreferenceSwitch
            name="pushDoubleDay"
            icon="calendar-heart"
            {...pushProps}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.email')}>
        <ListGroup>
          <PreferenceSwitch
            name="emailOffers"
            icon="tag"
            preferencesQuery={preferencesQuery}
          />
          <PreferenceSwitch
            name="emailSummary"
            icon="chart-box"
            preferencesQuery={preferencesQuery}
          />
        </ListGroup>
      </Section>
      {profile?.isEmailVerified === false && (
        <VerificationPrompt email={profile.email} />
      )}
      {profile?.isEmailVerified && (
        <Footnote icon="email-outline">
          {t('settings.emailAddress', { email: profile.email })}
        </Footnote>
      )}
    </>
  );
};

export const NotificationSettingsScreen = () => {
  const { t } = useTranslation('notifications');
  const preferencesQuery = usePreferences();
  const { isShowingSavedData, savedAt } = useSavedData(preferencesQuery);

  return (
    <Screen
      header={<NavigationHeader title={t('settings.title')} />}
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
    >
      {preferencesQuery.isPending && <SkeletonList rowCount={4} />}
      {preferencesQuery.isLoadingError && (
        <ErrorState
          title={t('settings.errorTitle')}
          onRetry={preferencesQuery.refetch}
        />
      )}
      {preferencesQuery.data && (
        <PreferenceSections preferencesQuery={preferencesQuery} />
      )}
    </Screen>
  );
};
