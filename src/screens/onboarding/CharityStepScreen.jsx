import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CharityListItem } from '../../components/charities/CharityListItem';
import { Button, RadioIndicator, Screen, Text } from '../../components/common';
import { useChooseFirstCharity } from '../../hooks/useCharities';
import { useWriteGuard } from '../../hooks/useOffline';
import { createThemedStyles } from '../../theme';
import { showErrorToast } from '../../utils/toast';
import { CharitySearchList } from '../charities/CharitySearchList';
import { OnboardingProgress, OnboardingTitle } from './OnboardingHeader';

const CharityOption = ({ charity, isSelected, onPress }) => {
  const styles = useStyles();
  return (
    <CharityListItem
      charity={charity}
      role="radio"
      aria-checked={isSelected}
      avatarTone={isSelected ? 'surface' : undefined}
      trailing={<RadioIndicator isChecked={isSelected} />}
      onPress={onPress}
      style={isSelected && styles.selectedOption}
    />
  );
};

export const CharityStepScreen = ({ navigation }) => {
  const { t } = useTranslation('entry');
  const [selectedCharity, setSelectedCharity] = useState(null);
  const [savedCharityId, setSavedCharityId] = useState(null);
  const chooseMutation = useChooseFirstCharity();
  const { guardWrite } = useWriteGuard();

  const selectCharity = charity => {
    Keyboard.dismiss();
    setSelectedCharity(charity);
  };

  const saveChoice = () =>
    chooseMutation.mutate(
      {
        charityId: selectedCharity.id,
        previousCharityId: savedCharityId,
      },
      {
        onSuccess: (_result, { charityId }) => {
          setSavedCharityId(charityId);
          navigation.navigate('OnboardingCard');
        },
        onError: error => showErrorToast(error.message),
      },
    );

  const footer = (
    <>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        numberOfLines={1}
      >
        {selectedCharity
          ? t('onboarding.charity.selected', { name: selectedCharity.name })
          : t('onboarding.charity.next')}
      </Text>
      <Button
        label={t('onboarding.continue')}
        disabled={!selectedCharity}
        isLoading={chooseMutation.isPending}
        onPress={guardWrite(saveChoice)}
      />
    </>
  );

  return (
    <Screen
      header={<OnboardingProgress stepName="charity" />}
      footer={footer}
      isScrollable={false}
    >
      <CharitySearchList
        header={<OnboardingTitle stepName="charity" />}
        renderCharity={charity => (
          <CharityOption
            charity={charity}
            isSelected={charity.id === selectedCharity?.id}
            onPress={() => selectCharity(charity)}
          />
        )}
      />
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  selectedOption: { backgroundColor: colors.accentContainer },
}));
