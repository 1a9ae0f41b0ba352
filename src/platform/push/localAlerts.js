import { Platform } from 'react-native';
import notifyKit, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
} from 'react-native-notify-kit';
import { i18n } from '../../i18n';

// On Android the library parses the title and the body as HTML.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

const buildNotification = async ({ id, channel, title, body, target }) => {
  await notifyKit.createChannel({
    id: channel,
    name: i18n.t(`notifications:channels.${channel}`),
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: target,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default', threadId: channel },
  };
};

export const localAlerts = {
  showAlert: async alert =>
    notifyKit.displayNotification(await buildNotification(alert)),
  scheduleAlert: async (alert, timestamp) =>
    notifyKit.createTriggerNotification(await buildNotification(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // The default type is exact, which needs the SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }),
  // Both cancel functions remove shown and scheduled notifications.
  cancelAlert: id => notifyKit.cancelNotification(id),
  cancelAllAlerts: () => notifyKit.cancelAllNotifications(),
};
