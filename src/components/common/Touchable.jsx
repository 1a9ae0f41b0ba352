import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../theme';

/** Returns the negative margin that makes a full touch target occupy only `visibleSize` in layout. */
export const getTouchTargetMargin = visibleSize =>
  (visibleSize - sizes.touchTarget) / 2;

export const Touchable = ({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
