import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';

/** While `hasUnsavedChanges`, asks for confirmation before any navigation removes the screen. */
export const DiscardChangesSheet = ({ hasUnsavedChanges }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  const closeSheet = () => setBlockedAction(undefined);
  const discardChanges = () => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmationSheet
      isVisible={Boolean(blockedAction)}
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onClose={closeSheet}
    />
  );
};
