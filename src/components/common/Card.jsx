import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Touchable } from './Touchable';

export const Card = ({ isPadded = true, style, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isPadded ? styles.padded : styles.clipped, style]}
      {...containerProps}
    />
  );
};

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
