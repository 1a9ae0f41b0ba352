import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { useSession } from '../context/SessionContext';
import {
  createCardSetup,
  fetchCardHistory,
  fetchCards,
  linkCard,
  removeCard,
} from '../services/cards';

export const useCards = () => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.cards,
    queryFn: () => fetchCards(httpClient),
  });
};

/** Every card that the supporter has linked, removed ones included. */
export const useCardHistory = () => {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: queryKeys.cardHistory,
    queryFn: () => fetchCardHistory(httpClient),
  });
};

/** The returned function edits the cached list first, so it is correct even if the refetch fails. */
const useCardsCacheUpdate = () => {
  const queryClient = useQueryClient();
  return updateCards => {
    queryClient.setQueryData(
      queryKeys.cards,
      cards => cards && updateCards(cards),
    );
    queryClient.invalidateQueries({ queryKey: queryKeys.cards });
  };
};

const excludeCard = (cards, cardId) => cards.filter(card => card.id !== cardId);

export const useCreateCardSetup = () => {
  const { httpClient } = useSession();
  return useMutation({
    mutationFn: consent => createCardSetup(httpClient, consent),
  });
};

export const useLinkCard = () => {
  const { httpClient } = useSession();
  const updateCache = useCardsCacheUpdate();
  return useMutation({
    mutationFn: paymentMethodId => linkCard(httpClient, paymentMethodId),
    onSuccess: card =>
      updateCache(cards => [...excludeCard(cards, card.id), card]),
  });
};

export const useRemoveCard = () => {
  const { httpClient } = useSession();
  const updateCache = useCardsCacheUpdate();
  return useMutation({
    mutationFn: cardId => removeCard(httpClient, cardId),
    onSuccess: (_result, cardId) =>
      updateCache(cards => excludeCard(cards, cardId)),
  });
};
