import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardChipIllustration } from '../../assets/illustrations';
import { GradientView, Text } from '../../components/common';
import { fonts, spacing } from '../../theme';
import { formatCardExpiry } from '../../utils/cards';

const BRAND_GRADIENTS = {
  visa: 'cardVisa',
  mastercard: 'cardMastercard',
  amex: 'cardAmex',
  discover: 'cardDiscover',
  other: 'cardOther',
};
const RINGS_CENTER = { top: 12, right: 56 };

export const PaymentCardPreview = ({ card, style }) => {
  const { t } = useTranslation('cards');
  const isExpired = card.status === 'expired';
  const brandName = t(`common:cardBrand.${card.brand}`);
  const expiry = t(isExpired ? 'preview.expired' : 'preview.expires', {
    date: formatCardExpiry(card),
  });

  return (
    <GradientView
      accessible
      role="img"
      aria-label={t('preview.label', { brandName, last4: card.last4, expiry })}
      gradient={BRAND_GRADIENTS[isExpired ? 'other' : card.brand]}
      ringsCenter={RINGS_CENTER}
      style={[styles.preview, style]}
    >
      <View style={styles.topRow}>
        <Text variant="title" color="onGradient" style={styles.brand}>
          {brandName}
        </Text>
        <CardChipIllustration />
      </View>
      <View style={styles.bottomRow}>
        <Text variant="title" color="onGradient" style={styles.number}>
          {t('preview.number', { last4: card.last4 })}
        </Text>
        <Text variant="captionStrong" color="onGradient">
          {expiry}
        </Text>
      </View>
    </GradientView>
  );
};

const styles = StyleSheet.create({
  preview: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    minHeight: 120,
    padding: spacing.lg,
  },
  topRow: { flexDirection: 'row', gap: spacing.md },
  brand: { flex: 1 },
  bottomRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  number: { fontFamily: fonts.semiBold, letterSpacing: 1.2 },
});
