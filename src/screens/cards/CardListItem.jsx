import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, StatusChip, TextLink } from '../../components/common';
import { sizes, spacing } from '../../theme';
import { PaymentCardPreview } from './PaymentCardPreview';

export const CardListItem = ({ card, disabled, onRemove, onReplace }) => {
  const { t } = useTranslation('cards');
  const cardName = t('common:cardLabel', card);
  return (
    <Card isPadded={false}>
      <PaymentCardPreview card={card} />
      <View style={styles.footer}>
        <StatusChip status={card.status} />
        <View style={styles.actions}>
          <TextLink
            label={t('common:remove')}
            aria-label={t('list.removeCard', { cardName })}
            disabled={disabled}
            onPress={() => onRemove(card)}
          />
          {card.status === 'expired' && (
            <Button
              isCompact
              label={t('list.replace')}
              aria-label={t('list.replaceCard', { cardName })}
              disabled={disabled}
              onPress={() => onReplace(card)}
            />
          )}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
