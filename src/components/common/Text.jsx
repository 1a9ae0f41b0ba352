import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme';

/** Large styles scale less than body text, as they do in both platforms' own type scales. */
const MAX_FONT_SCALES = { display: 1.3, headline: 1.5 };
const DEFAULT_MAX_FONT_SCALE = 2;

export const Text = ({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}) => {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};
