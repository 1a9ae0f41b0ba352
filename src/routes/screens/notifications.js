import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';

export const notificationScreens = [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'notifications/settings',
  },
];
