import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardIllustration } from '../../assets/illustrations';
import { Button, Card, Text } from '../../components/common';
import { useWriteGuard } from '../../hooks/useOffline';
import { createThemedStyles } from '../../theme';
import { countCardsWithStatus } from '../../utils/cards';

/** Renders only when the supporter has no active card. */
export const CardPrompt = ({ query }) => {
  const styles = useStyles();
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { isWriteDisabled, disabledMessage } = useWriteGuard(query);
  const cards = query.data;

  if (!cards || countCardsWithStatus(cards, 'active') > 0) {
    return null;
  }

  const promptKey = cards.length === 0 ? 'noCard' : 'cardsExpired';
  const openCardScreen = () =>
    cards.length > 1
      ? navigation.navigate('Cards')
      : navigation.navigate('AddCard', { replacedCardId: cards[0]?.id });

  return (
    <Card style={styles.banner}>
      <View style={styles.summary}>
        <CardIllustration />
        <View style={styles.text}>
          <Text variant="bodyStrong" color="onGradient">
            {t(`${promptKey}.title`, { count: cards.length })}
          </Text>
          <Text variant="caption" color="onGradient">
            {isWriteDisabled ? disabledMessage : t(`${promptKey}.message`)}
          </Text>
        </View>
      </View>
      <Button
        isCompact
        variant="onGradient"
        label={t(`${promptKey}.action`)}
        disabled={isWriteDisabled}
        onPress={openCardScreen}
        style={styles.action}
      />
    </Card>
  );
};

const useStyles = createThemedStyles(({ gradients, spacing }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.sm,
    backgroundColor: gradients.header[0].color,
  },
  // The summary takes nearly all free width in one row; once wrapped, the action fills its own row.
  summary: {
    flexGrow: 100,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxxs },
  action: { flexGrow: 1 },
}));
