import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useHasLargeText, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

/** A tinted message. The `danger` tone is an alert. `action` holds the props of a TextLink. */
export const Notice = ({
  message,
  tone = 'accent',
  icon,
  leading,
  action,
  style,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isStacked = useHasLargeText();
  const isAlert = tone === 'danger';
  const defaultIcon = isAlert ? 'alert-circle-outline' : 'information-outline';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      {leading ?? (
        <Icon name={icon ?? defaultIcon} size={18} color={foreground} />
      )}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="caption"
          color={foreground}
          style={!isStacked && styles.message}
        >
          {message}
        </Text>
        {action && <TextLink color={foreground} {...action} />}
      </View>
    </View>
  );
};

export const RetryNotice = ({ onRetry, ...noticeProps }) => {
  const { t } = useTranslation();
  return (
    <Notice
      action={{ label: t('tryAgain'), onPress: () => onRetry() }}
      {...noticeProps}
    />
  );
};

export const OfflineNotice = ({ message }) => (
  <Notice tone="neutral" icon="cloud-off-outline" message={message} />
);

/** An icon and a line of secondary text, without a background. */
export const Footnote = ({
  icon = 'information-outline',
  iconColor = 'onSurfaceVariant',
  isCentered = false,
  style,
  children,
}) => (
  <View style={[styles.footnote, isCentered && styles.centered, style]}>
    <Icon name={icon} size={18} color={iconColor} />
    <Text
      variant="caption"
      color="onSurfaceVariant"
      style={styles.footnoteText}
    >
      {children}
    </Text>
  </View>
);

export const OfflineFootnote = ({ message }) => (
  <Footnote icon="cloud-off-outline" isCentered>
    {message}
  </Footnote>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedBody: { flex: 1, gap: spacing.xxs },
  message: { flex: 1 },
  footnote: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  centered: { justifyContent: 'center' },
  footnoteText: { flexShrink: 1 },
});
