import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Divider, Notice, Screen, Text } from '../../components/common';
import { PostalCodeField } from '../../components/postal/PostalCodeField';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { usePostalLookup } from '../../hooks/usePostalLookup';
import { useUpdateProfile } from '../../hooks/useProfile';
import { spacing, useIsCompactHeight } from '../../theme';
import { NeighborhoodIllustration } from './NeighborhoodIllustration';
import { OnboardingProgress, OnboardingTitle } from './OnboardingHeader';

const LocationPermission = () => {
  const { t } = useTranslation('entry', { keyPrefix: 'onboarding.location' });
  const { status, isBlocked, requestPermission } = useLocationPermission();
  const [hasRequested, setHasRequested] = useState(false);
  const isGranted = status === 'granted';
  const isRefused = !isGranted && (hasRequested || isBlocked);

  const requestLocation = async () => {
    await requestPermission();
    setHasRequested(true);
  };

  return (
    <>
      {isGranted ? (
        <Notice tone="success" icon="check-circle" message={t('granted')} />
      ) : (
        <Button
          label={t(isBlocked ? 'openSettings' : 'allow')}
          icon="crosshairs-gps"
          variant="outline"
          onPress={requestLocation}
        />
      )}
      <View style={styles.separator}>
        <Divider style={styles.separatorLine} />
        <Text
          variant="caption"
          color="onSurfaceVariant"
          align="center"
          aria-live="polite"
          style={styles.separatorText}
        >
          {t(isRefused ? 'refused' : 'postalCodeAlternative')}
        </Text>
        <Divider style={styles.separatorLine} />
      </View>
    </>
  );
};

/** Both inputs are optional: Merchants asks again when it has neither. */
export const LocationStepScreen = ({ onFinish }) => {
  const { t } = useTranslation('entry');
  const updateMutation = useUpdateProfile();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { postalCode: '' },
  });
  const { field, fieldState } = useController({ control, name: 'postalCode' });
  const lookup = usePostalLookup(field.value);
  const isCompact = useIsCompactHeight();
  const scrollRef = useRef(null);

  // On a short screen, the line that appears under the field would be behind the footer.
  const revealLookupResult = () => {
    if (field.value !== '') {
      scrollRef.current.scrollToEnd();
    }
  };

  const submitStep = handleSubmit(fields => {
    const postalCode = fields.postalCode.trim();
    if (postalCode === '') {
      onFinish();
      return;
    }
    updateMutation.mutate(
      { postalCode },
      {
        onSuccess: onFinish,
        onError: ({ message }) =>
          setError('postalCode', { message }, { shouldFocus: true }),
      },
    );
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={<OnboardingProgress stepName="location" />}
      footer={
        <Button
          label={t('onboarding.location.finish')}
          isLoading={updateMutation.isPending}
          onPress={submitStep}
        />
      }
    >
      <OnboardingTitle stepName="location" />
      {!isCompact && <NeighborhoodIllustration />}
      <LocationPermission />
      <View onLayout={revealLookupResult}>
        <PostalCodeField
          ref={field.ref}
          value={field.value}
          lookup={lookup}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={updateMutation.isPending ? undefined : submitStep}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  separatorLine: { flex: 1 },
  separatorText: { flexShrink: 1 },
});
