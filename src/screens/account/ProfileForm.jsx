import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  DiscardChangesSheet,
  Footnote,
  Notice,
  OfflineFootnote,
  Screen,
  Text,
  TextField,
} from '../../components/common';
import { PostalCodeField } from '../../components/postal/PostalCodeField';
import { useWriteGuard } from '../../hooks/useOffline';
import { usePostalLookup } from '../../hooks/usePostalLookup';
import { useUpdateProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme';
import { showSuccessToast } from '../../utils/toast';

const MAX_DISPLAY_NAME_LENGTH = 80;

const getInputProps = ({ field, fieldState }) => ({
  ref: field.ref,
  value: field.value,
  onChangeText: field.onChange,
  onBlur: field.onBlur,
  error: fieldState.error?.message,
});

export const ProfileForm = ({ header, profile }) => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const updateMutation = useUpdateProfile();
  const { isWriteDisabled, disabledMessage } = useWriteGuard();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: {
      displayName: profile.displayName,
      postalCode: profile.postalCode ?? '',
    },
  });
  const nameController = useController({
    control,
    name: 'displayName',
    rules: {
      validate: value => value.trim() !== '' || t('editProfile.nameRequired'),
    },
  });
  const postalCodeController = useController({ control, name: 'postalCode' });
  const postalLookup = usePostalLookup(postalCodeController.field.value);

  // An effect, so that DiscardChangesSheet has stopped blocking navigation before goBack runs.
  useEffect(() => {
    if (updateMutation.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, updateMutation.isSuccess]);

  const saveProfile = handleSubmit(({ displayName, postalCode }) =>
    updateMutation.mutate(
      {
        displayName: displayName.trim(),
        postalCode: postalCode.trim() || null,
      },
      {
        onSuccess: () => showSuccessToast(t('editProfile.saved')),
        onError: ({ code, message }) =>
          setError(code === 'postal_code_not_found' ? 'postalCode' : 'root', {
            message,
          }),
      },
    ),
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          {formState.errors.root && (
            <Notice tone="danger" message={formState.errors.root.message} />
          )}
          {isWriteDisabled && <OfflineFootnote message={disabledMessage} />}
          <Button
            label={t('common:save')}
            isLoading={updateMutation.isPending}
            disabled={isWriteDisabled}
            onPress={saveProfile}
          />
        </>
      }
    >
      <View style={styles.identity}>
        <Avatar
          name={nameController.field.value.trim() || profile.displayName}
          tone="primary"
          size={72}
        />
        <Text
          variant="caption"
          color="onSurfaceVariant"
          align="center"
          style={styles.email}
        >
          {profile.email}
        </Text>
      </View>
      <Card style={styles.fields}>
        <TextField
          label={t('editProfile.name')}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('postalCode')}
          {...getInputProps(nameController)}
        />
        <PostalCodeField
          lookup={postalLookup}
          {...getInputProps(postalCodeController)}
        />
      </Card>
      <Footnote>{t('editProfile.postalCodeNote')}</Footnote>
      <DiscardChangesSheet
        hasUnsavedChanges={formState.isDirty && !updateMutation.isSuccess}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm },
  email: { maxWidth: '100%' },
  fields: { gap: spacing.lg },
});
