import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LogoMark } from '../../assets/illustrations';
import { IconButton, Text } from '../../components/common';
import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import { spacing } from '../../theme';

const getDayPeriod = hour => {
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
};

export const GreetingRow = ({ displayName, isNewSupporter, now }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  const greetingKey = isNewSupporter ? 'welcome' : getDayPeriod(now.getHours());

  return (
    <View style={styles.row}>
      <LogoMark size={22} />
      <Text
        role="heading"
        variant="heading"
        color="onGradient"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.greeting}
      >
        {displayName
          ? t(`greeting.${greetingKey}`, { name: displayName.split(' ')[0] })
          : t('common:appName')}
      </Text>
      <IconButton
        icon="bell-outline"
        variant="onGradient"
        label={t('notifications', { count: unreadCount })}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  greeting: { flex: 1 },
});
