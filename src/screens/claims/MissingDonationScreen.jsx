import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  IconTile,
  ListGroup,
  ListItem,
  NavigationHeader,
  Screen,
  SkeletonCard,
  Text,
} from '../../components/common';
import { useCardHistory } from '../../hooks/useCards';
import { useClaims } from '../../hooks/useClaims';
import { spacing, useReducedMotion } from '../../theme';
import { PurchaseChecker } from './PurchaseChecker';

export const MissingDonationScreen = ({ navigation }) => {
  const { t } = useTranslation('claims');
  const scrollRef = useRef(null);
  const shouldReduceMotion = useReducedMotion();
  const cardsQuery = useCardHistory();
  const { data: claims = [] } = useClaims();
  const openClaimCount = claims.filter(claim => claim.status === 'open').length;

  const scrollToResult = ({ nativeEvent }) =>
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.sm,
      animated: !shouldReduceMotion,
    });

  return (
    <Screen
      header={<NavigationHeader title={t('check.title')} />}
      scrollRef={scrollRef}
    >
      {cardsQuery.isLoadingError ? (
        <ErrorState
          title={t('check.errorTitle')}
          onRetry={cardsQuery.refetch}
        />
      ) : (
        <Text color="onSurfaceVariant">{t('check.introduction')}</Text>
      )}
      {cardsQuery.isPending && <SkeletonCard lineCount={8} />}
      {cardsQuery.data && (
        <PurchaseChecker
          cards={cardsQuery.data}
          onResultLayout={scrollToResult}
        />
      )}
      {claims.length > 0 && (
        <ListGroup>
          <ListItem
            leading={<IconTile icon="file-search" />}
            title={t('list.title')}
            subtitle={t('list.openCount', { count: openClaimCount })}
            hasChevron
            onPress={() => navigation.navigate('Claims')}
          />
        </ListGroup>
      )}
    </Screen>
  );
};
