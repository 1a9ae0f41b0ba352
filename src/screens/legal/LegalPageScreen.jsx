import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HostedPage } from '../../components/app/HostedPage';
import {
  ErrorState,
  NavigationHeader,
  Screen,
  useScreenInsets,
} from '../../components/common';

/** `route.params.page` is 'privacy', 'terms' or 'card-terms'. */
export const LegalPageScreen = ({ route }) => {
  const { t } = useTranslation('app');
  const insets = useScreenInsets();
  const [hasFailed, setHasFailed] = useState(false);
  const { page } = route.params;
  const title = t(`legal.${page}`);
  return (
    <Screen
      header={<NavigationHeader title={title} />}
      isScrollable={hasFailed}
    >
      {hasFailed ? (
        <ErrorState
          title={t('legal.loadFailed')}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <HostedPage
          path={`/legal/${page}`}
          title={title}
          style={{ paddingBottom: insets.bottom }}
          onError={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
};
