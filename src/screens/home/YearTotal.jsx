import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { HeartIllustration } from '../../assets/illustrations';
import {
  Celebration,
  Skeleton,
  SkeletonBlock,
  Text,
  TextLink,
} from '../../components/common';
import {
  durations,
  radii,
  spacing,
  typography,
  useTimingValue,
} from '../../theme';
import { formatMoney } from '../../utils/numbers';
import { getTotalCaption } from './totalCaption';

export const HEART_CENTER = { right: 60, bottom: 99 };

/** The longest amount that fits beside the heart at a screen width of 320. */
const FULL_SIZE_CHARACTER_COUNT = 7;

/** Counts the increases of `totalCents`. One that occurs on another screen counts on return. */
const useIncreaseCount = totalCents => {
  const isFocused = useIsFocused();
  const [previous, setPrevious] = useState({ totalCents, increaseCount: 0 });
  if (isFocused && totalCents !== previous.totalCents) {
    const hasIncreased = totalCents > previous.totalCents;
    setPrevious({
      totalCents,
      increaseCount: previous.increaseCount + Number(hasIncreased),
    });
  }
  return previous.increaseCount;
};

const TotalAmount = ({ totalCents }) => {
  const amount = formatMoney(totalCents);
  const sizeRatio = Math.min(FULL_SIZE_CHARACTER_COUNT / amount.length, 1);
  return (
    <Text
      testID="year-total"
      variant="display"
      color="onGradient"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize: typography.display.fontSize * sizeRatio }}
    >
      {amount}
    </Text>
  );
};

const AnimatedHeart = ({ isFilled, isCelebrating }) => {
  const scale = useTimingValue(1, {
    duration: durations.progress,
    initialValue: isCelebrating ? 1.5 : 1,
  });
  return (
    <View>
      {isCelebrating && <Celebration />}
      <Animated.View style={{ transform: [{ scale }] }}>
        <HeartIllustration isOutlined={!isFilled} hasSparkles={isFilled} />
      </Animated.View>
    </View>
  );
};

export const YearTotal = ({ query, hasNoCard, now }) => {
  const { t } = useTranslation('home');
  const summary = query.data;
  const increaseCount = useIncreaseCount(summary?.totalCents);

  return (
    <View style={styles.row}>
      <View style={styles.figures}>
        <Text variant="captionStrong" color="onGradient">
          {t('total.title')}
        </Text>
        {query.isPending && (
          <Skeleton style={styles.placeholder}>
            <SkeletonBlock
              isOnGradient
              width={156}
              height={40}
              radius={radii.input}
            />
            <SkeletonBlock isOnGradient width="80%" />
          </Skeleton>
        )}
        {query.isLoadingError && (
          <View style={styles.placeholder}>
            <Text variant="heading" color="onGradient">
              {t('total.error')}
            </Text>
            <TextLink
              label={t('common:tryAgain')}
              icon="refresh"
              color="onGradient"
              onPress={() => query.refetch()}
            />
          </View>
        )}
        {summary && (
          <>
            <TotalAmount totalCents={summary.totalCents} />
            <Text variant="caption" color="onGradient">
              {getTotalCaption(t, { summary, hasNoCard, now })}
            </Text>
          </>
        )}
      </View>
      <AnimatedHeart
        key={increaseCount}
        isFilled={summary?.totalCents > 0}
        isCelebrating={increaseCount > 0}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  figures: { flex: 1, paddingBottom: spacing.xs },
  placeholder: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 70,
  },
});
