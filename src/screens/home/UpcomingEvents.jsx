import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  PromptCard,
  Section,
  Skeleton,
  SkeletonBlock,
} from '../../components/common';
import { EventTile } from '../../components/events/EventTile';
import { radii, spacing } from '../../theme';
import { SectionError } from './SectionError';

const EVENT_COUNT = 3;
const MIN_TILE_WIDTH = 104;

export const UpcomingEvents = ({ query, hasFollows }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const events = query.data?.slice(0, EVENT_COUNT);

  return (
    <Section
      title={t('events.title')}
      action={{
        label: t('common:seeAll'),
        'aria-label': t('events.seeAll'),
        onPress: () => navigation.navigate('Events'),
      }}
    >
      {query.isPending && (
        <Skeleton style={styles.tiles}>
          {Array.from({ length: EVENT_COUNT }, (_, index) => (
            <SkeletonBlock
              key={index}
              width={0}
              height={118}
              radius={radii.card}
              style={styles.tile}
            />
          ))}
        </Skeleton>
      )}
      {query.isLoadingError && (
        <SectionError message={t('events.error')} query={query} />
      )}
      {events?.length === 0 && (
        <PromptCard
          icon="calendar-heart"
          tone="multiplierMuted"
          message={t(hasFollows ? 'events.noneScheduled' : 'events.noFollows')}
          action={{
            label: t('events.findMerchants'),
            onPress: () => navigation.navigate('Merchants'),
          }}
        />
      )}
      {events?.length > 0 && (
        <View style={styles.tiles}>
          {events.map(event => (
            <EventTile
              key={event.id}
              event={event}
              onPress={() =>
                navigation.navigate('MerchantDetail', {
                  merchantId: event.merchantId,
                })
              }
              style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
            />
          ))}
        </View>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1 },
});
