import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ConnectionErrorIllustration,
  EmptyResultsIllustration,
} from '../../assets/illustrations';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** `action` and `secondaryAction` hold the props of a Button. */
export const EmptyState = ({
  illustration = <EmptyResultsIllustration />,
  hasIllustration = true,
  title,
  message,
  action,
  secondaryAction,
  style,
}) => (
  <View style={[styles.container, style]}>
    {hasIllustration && illustration}
    <View style={styles.text}>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      ) : null}
    </View>
    <View style={styles.actions}>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  </View>
);

export const ErrorState = ({
  title,
  message,
  onRetry,
  isRetrying = false,
  ...emptyStateProps
}) => {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<ConnectionErrorIllustration />}
      title={title}
      message={message ?? t('checkConnection')}
      action={{
        label: t('tryAgain'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: () => onRetry(),
      }}
      {...emptyStateProps}
    />
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: '100%' },
});
