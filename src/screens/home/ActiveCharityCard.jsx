import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  CharityAvatar,
  Footnote,
  Notice,
  ProgressBar,
  PromptCard,
  Skeleton,
  SkeletonBlock,
  Text,
  TextLink,
} from '../../components/common';
import { sizes, spacing } from '../../theme';
import { formatCount, formatMoney, formatPercent } from '../../utils/numbers';
import { SectionError } from './SectionError';

const CommunityTotal = ({ charity }) => {
  const { t } = useTranslation('home');
  const { communityTotalCents, goalCents, goalPercent, supporterCount } =
    charity;
  const hasGoal = Boolean(goalCents);
  return (
    <View style={styles.community}>
      {(hasGoal || communityTotalCents > 0) && (
        <View style={styles.totalRow}>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            style={styles.flexible}
          >
            <Text variant="bodyStrong">{formatMoney(communityTotalCents)}</Text>{' '}
            {hasGoal
              ? t('charity.ofGoal', { goal: formatMoney(goalCents) })
              : t('charity.withoutGoal')}
          </Text>
          {hasGoal && (
            <Text variant="captionStrong" color="textLink">
              {formatPercent(goalPercent / 100)}
            </Text>
          )}
        </View>
      )}
      {hasGoal && (
        <ProgressBar
          progress={goalPercent / 100}
          label={t('charity.goalProgress')}
        />
      )}
      <Footnote icon="account-group">
        {t('charity.supporters', {
          count: supporterCount,
          formattedCount: formatCount(supporterCount),
        })}
      </Footnote>
    </View>
  );
};

const CharitySkeleton = () => (
  <Card>
    <Skeleton style={styles.card}>
      <View style={styles.identityRow}>
        <SkeletonBlock width={sizes.avatar} height={sizes.avatar} />
        <SkeletonBlock width="55%" height={16} />
      </View>
      <SkeletonBlock width="65%" height={16} />
      <SkeletonBlock height={8} />
      <SkeletonBlock width="70%" />
    </Skeleton>
  </Card>
);

export const ActiveCharityCard = ({ query }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const charity = query.data;
  const openCharities = () => navigation.navigate('Charities');

  if (query.isPending) {
    return <CharitySkeleton />;
  }
  if (query.isLoadingError) {
    return <SectionError message={t('charity.error')} query={query} />;
  }
  if (!charity) {
    return (
      <PromptCard
        icon="heart"
        message={t('charity.missing')}
        action={{ label: t('charity.choose'), onPress: openCharities }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.identityRow}>
        <CharityAvatar name={charity.name} logoUrl={charity.logoUrl} />
        <View style={styles.flexible}>
          <View style={styles.titleRow}>
            <Text
              variant="caption"
              color="onSurfaceVariant"
              style={styles.flexible}
            >
              {t('charity.title')}
            </Text>
            {charity.active && (
              <TextLink
                label={t('charity.change')}
                aria-label={t('charity.changeLabel')}
                onPress={openCharities}
              />
            )}
          </View>
          <Text variant="heading" numberOfLines={3}>
            {charity.name}
          </Text>
          {charity.alternateName ? (
            <Text variant="caption" color="onSurfaceVariant">
              {charity.alternateName}
            </Text>
          ) : null}
        </View>
      </View>
      {charity.active ? (
        <CommunityTotal charity={charity} />
      ) : (
        <>
          <Notice tone="danger" message={t('charity.closed')} />
          <Button label={t('charity.chooseAnother')} onPress={openCharities} />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    zIndex: 1,
  },
  flexible: { flex: 1 },
  community: { gap: spacing.xs },
  totalRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
