import { useTranslation } from 'react-i18next';
import { SecureCardIllustration } from '../../assets/illustrations';
import {
  Button,
  EmptyState,
  ErrorState,
  NavigationHeader,
  OfflineBanner,
  OfflineFootnote,
  Screen,
} from '../../components/common';
import { useCards } from '../../hooks/useCards';
import { useSavedData, useWriteGuard } from '../../hooks/useOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { isCardLimitReached } from '../../utils/cards';
import { CardList, CardListSkeleton } from './CardList';

export const CardsScreen = ({ navigation }) => {
  const { t } = useTranslation('cards');
  const cardsQuery = useCards();
  const { isShowingSavedData, savedAt } = useSavedData(cardsQuery);
  const { isWriteDisabled, disabledMessage } = useWriteGuard(cardsQuery);
  const refreshProps = usePullToRefresh(cardsQuery);
  const cards = cardsQuery.data;

  // At the limit the server still accepts a new expiry date for a linked card.
  const buttonProps = isCardLimitReached(cards ?? [])
    ? { label: t('list.updateCard'), variant: 'secondary' }
    : { label: t('addCard'), icon: 'plus' };

  return (
    <Screen
      header={<NavigationHeader title={t('list.title')} />}
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
      footer={
        cards && (
          <>
            {isWriteDisabled && <OfflineFootnote message={disabledMessage} />}
            <Button
              {...buttonProps}
              disabled={isWriteDisabled}
              onPress={() => navigation.navigate('AddCard')}
            />
          </>
        )
      }
      {...refreshProps}
    >
      {cardsQuery.isPending && <CardListSkeleton />}
      {cardsQuery.isLoadingError && (
        <ErrorState title={t('list.error')} onRetry={cardsQuery.refetch} />
      )}
      {cards?.length === 0 && (
        <EmptyState
          illustration={<SecureCardIllustration />}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      )}
      {cards?.length > 0 && (
        <CardList
          cards={cards}
          disabled={isWriteDisabled}
          onReplace={card =>
            navigation.navigate('AddCard', { replacedCardId: card.id })
          }
        />
      )}
    </Screen>
  );
};
