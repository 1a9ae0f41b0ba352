import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/common';
import { createThemedStyles } from '../theme';

/** Four labels must fit side by side; iOS shows the full size in its large content viewer. */
const MAX_LABEL_SCALE = 1.3;

const TabButton = ({ title, icon, isSelected, onPress }) => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={24}
          color={color}
        />
      </View>
      <Text
        variant={isSelected ? 'labelSmallStrong' : 'labelSmall'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
};

export const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();

  const selectTab = route => {
    // useScrollToTop listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.tabIcon}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxxs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxxs,
  },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.accentContainer },
}));
