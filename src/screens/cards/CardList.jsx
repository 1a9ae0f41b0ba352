import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Footnote,
  Notice,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components/common';
import { spacing } from '../../theme';
import {
  countCardsWithStatus,
  isCardLimitReached,
  MAX_ACTIVE_CARDS,
} from '../../utils/cards';
import { CardListItem } from './CardListItem';
import { RemoveCardSheet } from './RemoveCardSheet';

export const CardList = ({ cards, disabled, onReplace }) => {
  const { t } = useTranslation('cards');
  // `card` outlives `isVisible`, so the sheet keeps its text while it fades out.
  const [removal, setRemoval] = useState();

  return (
    <View style={styles.list}>
      <View style={styles.summary}>
        <Text variant="caption" color="onSurfaceVariant">
          {t('list.limit', { limit: MAX_ACTIVE_CARDS })}
        </Text>
        <Text variant="captionStrong" color="onSurfaceVariant">
          {t('list.activeCount', {
            count: countCardsWithStatus(cards, 'active'),
          })}
        </Text>
      </View>
      {isCardLimitReached(cards) && (
        <Notice message={t('limitReached', { limit: MAX_ACTIVE_CARDS })} />
      )}
      {cards.map(card => (
        <CardListItem
          key={card.id}
          card={card}
          disabled={disabled}
          onRemove={() => setRemoval({ card, isVisible: true })}
          onReplace={onReplace}
        />
      ))}
      <Footnote icon="lock-outline" isCentered style={styles.footnote}>
        {t('facts.privacy')}
      </Footnote>
      {removal && (
        <RemoveCardSheet
          {...removal}
          onClose={() => setRemoval({ ...removal, isVisible: false })}
        />
      )}
    </View>
  );
};

export const CardListSkeleton = () => (
  <Skeleton style={styles.list}>
    <SkeletonBlock width={150} height={18} />
    {[0, 1].map(index => (
      <Card key={index} isPadded={false}>
        <SkeletonBlock height={120} radius={0} />
        <SkeletonBlock width={72} height={16} style={styles.skeletonStatus} />
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.lg },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.xxs,
  },
  footnote: { marginTop: 'auto' },
  skeletonStatus: { margin: spacing.lg },
});
