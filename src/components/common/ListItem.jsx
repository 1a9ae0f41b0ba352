import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const ListItem = ({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron = false,
  style,
  children,
  ...containerProps
}) => {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text
            variant="bodyStrong"
            color={titleColor}
            style={[styles.title, value && styles.titleBeforeValue]}
          >
            {title}
          </Text>
          {titleAccessory}
          {value ? (
            <Text variant="caption" color="onSurfaceVariant">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" color="outline" style={styles.chevron} />
      )}
    </>
  );

  return containerProps.onPress ? (
    <Touchable
      style={[styles.row, style]}
      pressedStyle={styles.pressed}
      {...containerProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...containerProps}>
      {content}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listItem,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  body: { flex: 1, gap: spacing.xxxs, paddingVertical: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxxs,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  titleBeforeValue: { flexGrow: 1 },
  chevron: { marginHorizontal: -spacing.xxs },
}));
