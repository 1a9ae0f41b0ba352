import { useTranslation } from 'react-i18next';
import { Button, PromptCard } from '../common';

/** `status` is 'undetermined' or 'denied'. */
export const PushPermissionCard = ({ status, onPress, style }) => {
  const { t } = useTranslation('notifications');
  const isDenied = status === 'denied';
  return (
    <PromptCard
      icon={isDenied ? 'bell-off-outline' : 'bell-ring'}
      tone={isDenied ? 'danger' : 'accent'}
      title={t(`permission.${status}.title`)}
      message={t(`permission.${status}.message`)}
      style={style}
    >
      <Button
        label={t(`permission.${status}.action`)}
        trailingIcon={isDenied ? 'open-in-new' : undefined}
        onPress={onPress}
      />
    </PromptCard>
  );
};
