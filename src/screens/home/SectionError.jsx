import { useTranslation } from 'react-i18next';
import { PromptCard } from '../../components/common';

export const SectionError = ({ message, query }) => {
  const { t } = useTranslation();
  return (
    <PromptCard
      icon="cloud-alert-outline"
      tone="neutral"
      message={message}
      action={{ label: t('tryAgain'), onPress: () => query.refetch() }}
    />
  );
};
