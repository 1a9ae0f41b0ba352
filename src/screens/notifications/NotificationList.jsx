import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { loadNextPage } from '../../api/pagination';
import {
  ListGroupRow,
  NextPageFooter,
  RecyclingList,
  SectionHeader,
  useScreenInsets,
} from '../../components/common';
import { NotificationListItem } from '../../components/notifications/NotificationListItem';
import {
  useMarkAllNotificationsRead,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import { useWriteGuard } from '../../hooks/useOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { sizes, spacing } from '../../theme';
import { showErrorToast } from '../../utils/toast';

const buildSectionRows = (title, notifications) =>
  notifications.length === 0
    ? []
    : [
        { key: title, title },
        ...notifications.map((notification, index) => ({
          key: notification.id,
          notification,
          isFirst: index === 0,
          isLast: index === notifications.length - 1,
        })),
      ];

const useMarkAllAction = query => {
  const { t } = useTranslation('notifications');
  const unreadCount = useUnreadNotificationCount();
  const { mutate, isPending } = useMarkAllNotificationsRead();
  const { guardWrite } = useWriteGuard(query);
  if (unreadCount === 0) {
    return undefined;
  }
  return {
    label: t('inbox.markAllRead'),
    disabled: isPending,
    onPress: guardWrite(() =>
      mutate(query.data[0].id, {
        onError: error => showErrorToast(error.message),
      }),
    ),
  };
};

export const NotificationList = ({ query, header }) => {
  const { t } = useTranslation('notifications');
  const insets = useScreenInsets();
  const openNotification = useOpenNotification();
  const markAllAction = useMarkAllAction(query);
  const { isRefreshing, onRefresh } = usePullToRefresh(query);

  const rows = [
    ...buildSectionRows(
      t('common:today'),
      query.data.filter(item => isToday(item.createdAt)),
    ),
    ...buildSectionRows(
      t('inbox.earlier'),
      query.data.filter(item => !isToday(item.createdAt)),
    ),
  ];

  const renderRow = ({ item, index }) =>
    item.notification ? (
      <ListGroupRow isFirst={item.isFirst} isLast={item.isLast}>
        <NotificationListItem
          notification={item.notification}
          onPress={openNotification}
        />
      </ListGroupRow>
    ) : (
      <SectionHeader
        isCompact
        title={item.title}
        action={index === 0 ? markAllAction : undefined}
        style={styles.sectionHeader}
      />
    );

  return (
    <RecyclingList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => (row.notification ? 'notification' : 'header')}
      onEndReached={() => loadNextPage(query)}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageFooter query={query} />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom,
      }}
    />
  );
};

const styles = StyleSheet.create({
  // Contains the action's touch target, which a neighboring cell would otherwise cover.
  sectionHeader: { minHeight: sizes.touchTarget },
  footer: { paddingVertical: spacing.md },
});
