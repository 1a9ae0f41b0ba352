import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '../../assets/illustrations';
import { BackButton, Text } from '../../components/common';
import { createThemedStyles, sizes } from '../../theme';

const STEP_NAMES = ['charity', 'card', 'location'];

export const OnboardingProgress = ({ stepName }) => {
  const { t } = useTranslation('entry');
  const styles = useStyles();
  const stepIndex = STEP_NAMES.indexOf(stepName);
  return (
    <View style={styles.progress}>
      {stepIndex === 0 ? <Logo size={sizes.iconButton} /> : <BackButton />}
      <View style={styles.segments}>
        {STEP_NAMES.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index <= stepIndex && styles.filledSegment]}
          />
        ))}
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {t('onboarding.step', {
          stepNumber: stepIndex + 1,
          stepCount: STEP_NAMES.length,
        })}
      </Text>
    </View>
  );
};

export const OnboardingTitle = ({ stepName }) => {
  const { t } = useTranslation('entry');
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <Text role="heading" variant="headline">
        {t(`onboarding.${stepName}.title`)}
      </Text>
      <Text color="onSurfaceVariant">
        {t(`onboarding.${stepName}.description`)}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.navigationHeader,
    paddingHorizontal: spacing.lg,
  },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xxs },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  filledSegment: { backgroundColor: colors.primary },
  title: { gap: spacing.sm, paddingTop: spacing.sm },
}));
