import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Card,
  CategoryIcon,
  ListItem,
  Text,
} from '../../components/common';
import { createThemedStyles } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';

const STATUS_APPEARANCES = {
  open: { tone: 'neutral', icon: 'clock-outline' },
  answered: { tone: 'success', icon: 'check' },
};

export const ClaimCard = ({ claim, onOpenMerchant }) => {
  const styles = useStyles();
  const { t } = useTranslation('claims');
  return (
    <Card isPadded={false}>
      <ListItem
        leading={<CategoryIcon category={claim.merchantCategory} />}
        title={claim.merchantName}
        subtitle={t('list.purchase', {
          date: formatDate(claim.purchaseDate),
          amount: formatMoney(claim.amountCents),
        })}
        hasChevron
        onPress={onOpenMerchant}
      >
        <Text variant="caption" color="onSurfaceVariant">
          {t('common:cardLabel', {
            brand: claim.cardBrand,
            last4: claim.cardLast4,
          })}
        </Text>
      </ListItem>
      <View style={styles.body}>
        {claim.note ? (
          <Text color="onSurfaceVariant">
            {t('list.note', { note: claim.note })}
          </Text>
        ) : null}
        {claim.answer ? (
          <View style={styles.answer}>
            <Text variant="captionStrong" color="textLink">
              {t('list.answerHeading', {
                date: formatDate(claim.answeredAt),
              })}
            </Text>
            <Text selectable>{claim.answer}</Text>
          </View>
        ) : null}
        <View style={styles.footer}>
          <Badge
            label={t(`list.status.${claim.status}`)}
            {...STATUS_APPEARANCES[claim.status]}
          />
          <Text variant="caption" color="onSurfaceVariant">
            {t('list.filedOn', { date: formatDate(claim.createdAt) })}
          </Text>
        </View>
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  answer: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.accentContainer,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
