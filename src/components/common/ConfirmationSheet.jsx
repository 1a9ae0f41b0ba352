import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsCompactHeight } from '../../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Notice } from './Notice';
import { Text } from './Text';

export const ConfirmationSheet = ({
  isVisible,
  icon = 'trash-can-outline',
  title,
  message,
  error,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isLoading = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();

  // The sheet stays open during the request, because it is where `error` is shown.
  const closeUnlessLoading = () => {
    if (!isLoading) {
      onClose();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      label={title}
      onClose={closeUnlessLoading}
    >
      <View style={styles.heading}>
        {!isCompact && (
          <IconTile
            icon={icon}
            tone={isDestructive ? 'danger' : 'accent'}
            size={48}
            style={styles.icon}
          />
        )}
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
      </View>
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="secondary"
          disabled={isLoading}
          onPress={onClose}
        />
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  icon: { marginBottom: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.xxs },
});
