import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  Notice,
  TextField,
  useAnnouncement,
} from '../../components/common';
import { useFileClaim } from '../../hooks/useClaims';
import { useWriteGuard } from '../../hooks/useOffline';

const MAX_NOTE_LENGTH = 500;

export const ClaimAction = ({ purchase, hasClaim }) => {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const { guardWrite } = useWriteGuard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fileClaimMutation = useFileClaim();
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' } });
  const { field } = useController({ control, name: 'note' });
  useAnnouncement(fileClaimMutation.isSuccess ? t('filing.filed') : undefined);

  const submitClaim = ({ note }) =>
    fileClaimMutation.mutate(
      { ...purchase, note: note.trim() || undefined },
      { onSuccess: () => setIsSheetOpen(false) },
    );

  return (
    <>
      {hasClaim || fileClaimMutation.isSuccess ? (
        <>
          <Notice
            tone="success"
            icon="check"
            message={t(hasClaim ? 'filing.alreadyFiled' : 'filing.filed')}
          />
          <Button
            variant="secondary"
            label={t('filing.openClaims')}
            onPress={() => navigation.navigate('Claims')}
          />
        </>
      ) : (
        <Button
          label={t('filing.title')}
          onPress={guardWrite(() => setIsSheetOpen(true))}
        />
      )}
      <ConfirmationSheet
        isVisible={isSheetOpen}
        isDestructive={false}
        icon="file-search-outline"
        title={t('filing.title')}
        message={t('filing.message')}
        confirmLabel={t('filing.submit')}
        isLoading={fileClaimMutation.isPending}
        error={fileClaimMutation.error?.message}
        onConfirm={handleSubmit(submitClaim)}
        onClose={() => setIsSheetOpen(false)}
      >
        <TextField
          multiline
          label={t('filing.note')}
          hint={t('filing.noteHint')}
          maxLength={MAX_NOTE_LENGTH}
          value={field.value}
          onChangeText={field.onChange}
        />
      </ConfirmationSheet>
    </>
  );
};
