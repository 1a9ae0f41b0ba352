import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  durations,
  sizes,
  spacing,
  useIsCompactHeight,
  useTimingValue,
} from '../../theme';
import { FormScrollView } from './FormScrollView';

const ENTRY_TRANSLATION = 240;
const DISMISS_DISTANCE = 80;

const useDismissGesture = onClose => {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) =>
          dragOffset.setValue(Math.max(dy, 0)),
        onPanResponderEnd: (_event, { dy }) => {
          if (dy > DISMISS_DISTANCE) {
            onClose();
          }
          Animated.timing(dragOffset, {
            toValue: 0,
            delay: dy > DISMISS_DISTANCE ? durations.sheet : 0,
            duration: durations.selection,
            useNativeDriver: true,
          }).start();
        },
      }),
    [dragOffset, onClose],
  );
  return { dragOffset, panHandlers: panResponder.panHandlers };
};

const SheetPanel = ({ isFullHeight, onClose, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entryOffset = useTimingValue(0, {
    duration: durations.sheet,
    initialValue: ENTRY_TRANSLATION,
  });
  const { dragOffset, panHandlers } = useDismissGesture(onClose);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        {
          paddingBottom: insets.bottom,
          transform: [{ translateY: entryOffset }, { translateY: dragOffset }],
        },
      ]}
    >
      <View style={styles.handleArea} {...panHandlers}>
        <View style={styles.handle} />
      </View>
      {isFullHeight ? (
        children
      ) : (
        <FormScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
      )}
    </Animated.View>
  );
};

/** `onClose` runs for the scrim and a downward drag, and `onBack` for Android's back button. */
export const BottomSheet = ({
  isVisible,
  label,
  isFullHeight = false,
  onClose,
  onBack = onClose,
  children,
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A tall sheet leaves the screen's title whole or covers it, and never cuts through it.
  const topMargin = useIsCompactHeight() ? spacing.xxs : sizes.navigationHeader;
  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onBack}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + topMargin }]}
      >
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={styles.scrim}
        />
        <SheetPanel isFullHeight={isFullHeight} onClose={onClose}>
          {children}
        </SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createThemedStyles(({ colors, radii }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  handleArea: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
