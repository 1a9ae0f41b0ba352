import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BackButton,
  EmptyState,
  ErrorState,
  GradientScreen,
  NavigationHeader,
  Screen,
  SkeletonBlock,
  SkeletonList,
} from '../../components/common';
import { useMerchant } from '../../hooks/useMerchants';
import { radii, spacing } from '../../theme';
import { MerchantDetails } from './MerchantDetails';

const HeaderSkeleton = () => (
  <>
    <View style={styles.row}>
      <BackButton variant="onGradient" />
    </View>
    <View style={styles.row}>
      <SkeletonBlock width={64} height={64} radius={radii.card} isOnGradient />
      <View style={styles.lines}>
        <SkeletonBlock width="70%" height={18} isOnGradient />
        <SkeletonBlock width="45%" isOnGradient />
      </View>
    </View>
  </>
);

export const MerchantDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('merchants');
  const { merchant, detailQuery } = useMerchant(route.params.merchantId);

  if (merchant) {
    return (
      <MerchantDetails
        key={merchant.id}
        merchant={merchant}
        detailQuery={detailQuery}
      />
    );
  }
  if (detailQuery.isPending) {
    return (
      <GradientScreen header={<HeaderSkeleton />}>
        <SkeletonList rowCount={4} />
      </GradientScreen>
    );
  }
  return (
    <Screen header={<NavigationHeader title={t('detail.title')} />}>
      {detailQuery.error.status === 404 ? (
        <EmptyState
          title={t('detail.notFound')}
          action={{
            label: t('events.findMerchants'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Merchants' }),
          }}
        />
      ) : (
        <ErrorState
          title={t('detail.loadFailed')}
          onRetry={detailQuery.refetch}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
