import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing, useReducedMotion } from '../../theme';
import { IconTile, Text, Touchable } from '../common';

const TOAST_DURATION_MS = 4000;

const ICONS_BY_TYPE = {
  success: 'check',
  danger: 'alert-circle-outline',
  info: 'information-outline',
};

const Toast = ({ message: { type, message, description, onPress } }) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  const handlePress = () => {
    hideMessage();
    onPress?.();
  };

  return (
    <Touchable
      role="alert"
      onPress={handlePress}
      style={[styles.toast, { marginTop: insets.top }]}
    >
      <IconTile icon={ICONS_BY_TYPE[type]} tone={type} size={32} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{message}</Text>
        {description ? (
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
};

export const ToastHost = () => {
  const shouldReduceMotion = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      duration={TOAST_DURATION_MS}
      animated={!shouldReduceMotion}
      MessageComponent={Toast}
    />
  );
};

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.overlay,
  },
  text: { flex: 1 },
}));
