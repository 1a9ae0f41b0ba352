import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { HeartIllustration } from '../../assets/illustrations';
import { Celebration, Text, useAnnouncement } from '../../components/common';
import { durations, radii, spacing, useTimingValue } from '../../theme';
import { PaymentCardPreview } from './PaymentCardPreview';

const DISPLAY_DURATION_MS = 2200;

export const FirstCardStep = ({ card, onFinish }) => {
  const { t } = useTranslation('cards');
  const scale = useTimingValue(1, {
    duration: durations.progress,
    initialValue: 0.7,
  });
  const finishStep = useEffectEvent(onFinish);
  useAnnouncement(t('linked.title'));

  useEffect(() => {
    const timeoutId = setTimeout(() => finishStep(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.container}>
      <View style={styles.previewArea}>
        <Celebration radius={210} />
        <Animated.View style={{ transform: [{ scale }, { rotate: '-4deg' }] }}>
          <PaymentCardPreview card={card} style={styles.preview} />
          <View style={styles.heart}>
            <HeartIllustration size={120} />
          </View>
        </Animated.View>
      </View>
      <Text role="heading" variant="headline" align="center">
        {t('linked.title')}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {t('linked.message')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: 64,
  },
  previewArea: { marginVertical: spacing.xxxl },
  preview: { width: 272, minHeight: 168, borderRadius: radii.card },
  heart: { position: 'absolute', top: -72, alignSelf: 'center' },
  message: { maxWidth: 300 },
});
