import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmationSheet,
  IconTile,
  ListGroup,
  ListItem,
} from '../../components/common';
import { useSession } from '../../context/SessionContext';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export const SessionActions = () => {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const [openSheetName, setOpenSheetName] = useState();
  const closeSheet = () => setOpenSheetName(undefined);

  return (
    <>
      <ListGroup>
        <ListItem
          leading={<IconTile icon="logout" tone="neutral" />}
          title={t('signOut.action')}
          onPress={() => setOpenSheetName('signOut')}
        />
        <ListItem
          leading={<IconTile icon="trash-can-outline" tone="danger" />}
          title={t('deletion.action')}
          titleColor="danger"
          onPress={() => setOpenSheetName('deletion')}
        />
      </ListGroup>
      <ConfirmationSheet
        isVisible={openSheetName === 'signOut'}
        isDestructive={false}
        icon="logout"
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => signOut()}
        onClose={closeSheet}
      />
      <DeleteAccountSheet
        isVisible={openSheetName === 'deletion'}
        onClose={closeSheet}
      />
    </>
  );
};
