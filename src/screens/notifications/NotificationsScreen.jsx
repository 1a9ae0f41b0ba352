import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyInboxIllustration } from '../../assets/illustrations';
import {
  EmptyState,
  ErrorState,
  IconButton,
  NavigationHeader,
  OfflineBanner,
  Screen,
  SkeletonList,
} from '../../components/common';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';
import { useNotifications } from '../../hooks/useNotifications';
import { useSavedData } from '../../hooks/useOffline';
import { usePushPermission } from '../../hooks/usePushPermission';
import { spacing } from '../../theme';
import { NotificationList } from './NotificationList';

const InboxContent = ({ query }) => {
  const { t } = useTranslation('notifications');
  const linkTo = useLinkTo();
  const { status, enablePush } = usePushPermission();

  if (query.isPending) {
    return <SkeletonList rowCount={6} />;
  }
  if (query.isLoadingError) {
    return <ErrorState title={t('inbox.errorTitle')} onRetry={query.refetch} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        illustration={<EmptyInboxIllustration />}
        title={t('inbox.emptyTitle')}
        message={t('inbox.emptyMessage')}
        action={{
          label: t('inbox.findMerchants'),
          onPress: () => linkTo('/merchants'),
        }}
      />
    );
  }
  return (
    <NotificationList
      query={query}
      header={
        status === 'undetermined' ? (
          <PushPermissionCard
            status={status}
            onPress={enablePush}
            style={styles.permissionCard}
          />
        ) : null
      }
    />
  );
};

export const NotificationsScreen = ({ navigation }) => {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const { isShowingSavedData, savedAt } = useSavedData(query);

  return (
    <Screen
      isScrollable={!query.data?.length}
      header={
        <NavigationHeader
          title={t('inbox.title')}
          trailing={
            <IconButton
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
    >
      <InboxContent query={query} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  permissionCard: { marginTop: spacing.sm },
});
