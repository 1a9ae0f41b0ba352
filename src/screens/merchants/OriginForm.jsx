import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconTile,
  Notice,
  OfflineFootnote,
  Text,
} from '../../components/common';
import { PostalCodeField } from '../../components/postal/PostalCodeField';
import { useWriteGuard } from '../../hooks/useOffline';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { usePostalLookup } from '../../hooks/usePostalLookup';
import { useUpdateProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme';

const LocationRequest = ({ isLocating, onGranted }) => {
  const { t } = useTranslation('merchants');
  const { status, isBlocked, requestPermission } = useLocationPermission();
  const isGranted = status === 'granted';

  const requestLocation = async () => {
    if ((await requestPermission()) === 'granted' && !isGranted) {
      onGranted?.();
    }
  };

  return (
    <>
      {isGranted && !isLocating && <Notice message={t('origin.noFix')} />}
      <Button
        label={t(isBlocked ? 'origin.openSettings' : 'origin.allow')}
        icon="crosshairs-gps"
        variant="outline"
        isLoading={isGranted && isLocating}
        onPress={requestLocation}
      />
    </>
  );
};

const PostalCodeForm = ({ savedPostalCode, onSaved }) => {
  const { t } = useTranslation('merchants');
  const updateMutation = useUpdateProfile();
  const { isWriteDisabled, disabledMessage } = useWriteGuard();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { postalCode: savedPostalCode ?? '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'postalCode',
    rules: { required: t('postal.required') },
  });
  const lookup = usePostalLookup(field.value);
  const canSubmit = !isWriteDisabled && !updateMutation.isPending;

  const submitForm = handleSubmit(fields =>
    updateMutation.mutate(fields, {
      onSuccess: onSaved,
      onError: ({ message }) => setError('postalCode', { message }),
    }),
  );

  return (
    <>
      <PostalCodeField
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={canSubmit ? submitForm : undefined}
        lookup={lookup}
        error={fieldState.error?.message}
      />
      {isWriteDisabled && <OfflineFootnote message={disabledMessage} />}
      <Button
        label={t('origin.submit')}
        disabled={isWriteDisabled}
        isLoading={updateMutation.isPending}
        onPress={submitForm}
      />
    </>
  );
};

/** `origin` is the result of useOrigin. */
export const OriginForm = ({ origin, onDone }) => {
  const { t } = useTranslation('merchants');
  return (
    <View style={styles.form}>
      <IconTile icon="map-marker-radius" size={48} />
      <View style={styles.introduction}>
        <Text role="heading" aria-level={2} variant="title">
          {t('origin.title')}
        </Text>
        <Text color="onSurfaceVariant">
          {t(origin.coordinates ? 'origin.deviceMessage' : 'origin.message')}
        </Text>
      </View>
      <PostalCodeForm savedPostalCode={origin.postalCode} onSaved={onDone} />
      {!origin.coordinates && (
        <LocationRequest isLocating={origin.isLocating} onGranted={onDone} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  introduction: { gap: spacing.xs },
});
