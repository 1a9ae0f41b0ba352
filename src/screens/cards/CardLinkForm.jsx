import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/common';
import { isCardLimitReached, MAX_ACTIVE_CARDS } from '../../utils/cards';
import { CardEntryStep } from './CardEntryStep';
import { ConsentStep } from './ConsentStep';
import { FirstCardStep } from './FirstCardStep';
import { useCardLinkFlow } from './useCardLinkFlow';

const getConsentNotice = (t, { cards = [], replacedCard }) => {
  if (isCardLimitReached(cards)) {
    return t('limitReached', { limit: MAX_ACTIVE_CARDS });
  }
  return (
    replacedCard &&
    t('consent.replacing', {
      cardName: t('common:cardLabel', replacedCard),
    })
  );
};

/** The content of a scrolling Screen. `onLinked` receives the card once the flow has finished. */
export const CardLinkForm = ({ replacedCardId, onLinked }) => {
  const { t } = useTranslation('cards');
  const flow = useCardLinkFlow({ replacedCardId, onLinked });
  const { step } = flow;

  switch (step.name) {
    case 'entry':
      return (
        <CardEntryStep
          formPath={flow.formPath}
          refusalMessage={step.refusalMessage}
          onPaymentMethod={flow.linkPaymentMethod}
          onLoadError={flow.showFormError}
        />
      );
    case 'formError':
      return (
        <ErrorState
          title={t('form.loadError')}
          message={flow.setupErrorMessage}
          isRetrying={flow.isPending}
          onRetry={flow.openForm}
        />
      );
    case 'linkError':
      return (
        <ErrorState
          title={t('form.linkError')}
          message={step.errorMessage}
          isRetrying={flow.isPending}
          onRetry={flow.retryLink}
        />
      );
    case 'firstCard':
      return (
        <FirstCardStep
          card={step.card}
          onFinish={() => flow.finishFlow(step.card)}
        />
      );
    default:
      return (
        <ConsentStep
          notice={getConsentNotice(t, flow)}
          isLoading={flow.isPending}
          onConsent={() => flow.openForm()}
        />
      );
  }
};
