import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../common';

export const PushPromptSheet = sheetProps => {
  const { t } = useTranslation('notifications');
  return (
    <ConfirmationSheet
      icon="bell-ring"
      isDestructive={false}
      title={t('permission.undetermined.title')}
      message={t('permission.undetermined.message')}
      confirmLabel={t('permission.undetermined.action')}
      cancelLabel={t('permission.notNow')}
      {...sheetProps}
    />
  );
};
