import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const BackButton = ({ variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
};

export const NavigationHeader = ({
  title,
  subtitle,
  trailing,
  hasBackButton = true,
}) => (
  <View style={styles.header}>
    <View style={styles.side}>{hasBackButton && <BackButton />}</View>
    <View style={styles.titles}>
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          align="center"
          numberOfLines={1}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
    <View style={styles.side}>{trailing}</View>
  </View>
);

export const LargeTitleHeader = ({ title, trailing }) => (
  <View style={[styles.header, styles.largeHeader]}>
    <Text role="heading" variant="headline">
      {title}
    </Text>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.navigationHeader,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  largeHeader: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xxs,
  },
  side: { minWidth: sizes.iconButton },
  titles: { flex: 1 },
});
