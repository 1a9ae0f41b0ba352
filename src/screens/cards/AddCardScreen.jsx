import { useTranslation } from 'react-i18next';
import { NavigationHeader, Screen } from '../../components/common';
import { CardLinkForm } from './CardLinkForm';

export const AddCardScreen = ({ navigation, route }) => {
  const { t } = useTranslation('cards');
  const replacedCardId = route.params?.replacedCardId;
  return (
    <Screen
      header={
        <NavigationHeader
          title={t(replacedCardId ? 'replaceCard' : 'addCard')}
        />
      }
    >
      <CardLinkForm
        replacedCardId={replacedCardId}
        onLinked={() => navigation.popTo('Cards')}
      />
    </Screen>
  );
};
