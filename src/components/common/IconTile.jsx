import { StyleSheet, View } from 'react-native';
import { categoryAppearances, sizes, tones, useTheme } from '../../theme';
import { Icon } from './Icon';

const CORNER_RADIUS_RATIO = 0.3;

export const IconTile = ({
  icon,
  tone = 'accent',
  size = sizes.avatar,
  style,
  children,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * CORNER_RADIUS_RATIO,
          backgroundColor: colors[background],
        },
        style,
      ]}
    >
      {children ?? <Icon name={icon} size={size / 2} color={foreground} />}
    </View>
  );
};

export const CategoryIcon = ({ category, ...tileProps }) => (
  <IconTile {...categoryAppearances[category]} {...tileProps} />
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
