import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SecureCardIllustration } from '../../assets/illustrations';
import { Button, EmptyState, Screen } from '../../components/common';
import { useCards } from '../../hooks/useCards';
import { CardLinkForm } from '../cards/CardLinkForm';
import { OnboardingProgress, OnboardingTitle } from './OnboardingHeader';

export const CardStepScreen = ({ navigation }) => {
  const { t } = useTranslation('entry');
  const firstCard = useCards().data?.[0];
  // Lags behind firstCard while CardLinkForm shows its own confirmation.
  const [linkedCard, setLinkedCard] = useState(firstCard);
  const openNextStep = () => navigation.navigate('OnboardingLocation');

  const handleLinked = card => {
    setLinkedCard(card);
    openNextStep();
  };

  return (
    <Screen
      header={<OnboardingProgress stepName="card" />}
      footer={
        firstCard || linkedCard ? (
          <Button label={t('onboarding.continue')} onPress={openNextStep} />
        ) : (
          <Button
            label={t('onboarding.card.skip')}
            variant="text"
            onPress={openNextStep}
          />
        )
      }
    >
      {linkedCard ? (
        <EmptyState
          illustration={<SecureCardIllustration />}
          title={t('onboarding.card.linkedTitle', {
            cardLabel: t('common:cardLabel', linkedCard),
          })}
          message={t('onboarding.card.linkedMessage')}
        />
      ) : (
        <>
          {!firstCard && <OnboardingTitle stepName="card" />}
          <CardLinkForm onLinked={handleLinked} />
        </>
      )}
    </Screen>
  );
};
