import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BackButton,
  Button,
  CategoryIcon,
  Text,
} from '../../components/common';
import { appendDistance } from '../../components/merchants/descriptions';
import { spacing } from '../../theme';

export const MerchantHeader = ({
  merchant,
  isFollowed,
  isFollowDisabled,
  onToggleFollow,
}) => {
  const { t } = useTranslation('merchants');
  return (
    <>
      <View style={styles.actions}>
        <BackButton variant="onGradient" />
        <Button
          label={t(isFollowed ? 'detail.following' : 'detail.follow')}
          accessibilityHint={isFollowed ? t('detail.unfollow') : undefined}
          icon={isFollowed ? 'heart' : 'heart-outline'}
          variant="onGradient"
          isCompact
          disabled={isFollowDisabled}
          onPress={onToggleFollow}
        />
      </View>
      <View style={styles.identity}>
        <CategoryIcon category={merchant.category} size={64} />
        <View style={styles.text}>
          <Text role="heading" variant="title" color="onGradient">
            {merchant.name}
          </Text>
          <Text variant="caption" color="onGradient">
            {appendDistance(
              t(`common:category.${merchant.category}`),
              merchant.distanceKm,
            )}
          </Text>
          <Text variant="caption" color="onGradient" selectable>
            {merchant.address}
          </Text>
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  identity: { flexDirection: 'row', gap: spacing.md },
  // The padding keeps white text off the light end of the gradient.
  text: { flex: 1, justifyContent: 'center', paddingRight: spacing.xxxl },
});
