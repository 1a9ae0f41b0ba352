import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import {
  IconButton,
  LargeTitleHeader,
  NavigationHeader,
  TextLink,
} from '../../components/common';
import { createThemedStyles, durations, useTimingValue } from '../../theme';

const CollapsedHeader = headerProps => {
  const styles = useStyles();
  const opacity = useTimingValue(1, {
    duration: durations.selection,
    initialValue: 0,
  });
  return (
    <Animated.View style={[styles.overlay, { opacity }]}>
      <NavigationHeader hasBackButton={false} {...headerProps} />
    </Animated.View>
  );
};

/** The collapsed header is an overlay, so the list under it does not move while it scrolls. */
export const DonationsHeader = ({
  isCollapsed,
  subtitle,
  onOpenMissingDonation,
}) => {
  const { t } = useTranslation('donations');
  const actionProps = {
    icon: 'help-circle-outline',
    label: t('missingDonation'),
    onPress: onOpenMissingDonation,
  };
  return (
    <View>
      <View aria-hidden={isCollapsed}>
        <LargeTitleHeader
          title={t('title')}
          trailing={<TextLink disabled={isCollapsed} {...actionProps} />}
        />
      </View>
      {isCollapsed && (
        <CollapsedHeader
          title={t('title')}
          subtitle={subtitle}
          trailing={
            <IconButton variant="plain" color="textLink" {...actionProps} />
          }
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
