import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { CharityListItem } from '../../components/charities/CharityListItem';
import {
  Badge,
  Icon,
  NavigationHeader,
  Notice,
  OfflineNotice,
  Screen,
  useScreenInsets,
} from '../../components/common';
import {
  MAX_CHARITY_COUNT,
  useAddCharity,
  useCharities,
} from '../../hooks/useCharities';
import { useWriteGuard } from '../../hooks/useOffline';
import { useTheme } from '../../theme';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { CharitySearchList } from './CharitySearchList';

const AddIndicator = ({ isAdding, isDisabled }) => {
  const { colors } = useTheme();
  return isAdding ? (
    <ActivityIndicator aria-hidden color={colors.textLink} />
  ) : (
    <Icon
      name="plus-circle-outline"
      size={24}
      color={isDisabled ? 'outline' : 'textLink'}
    />
  );
};

export const CharitySearchScreen = ({ navigation }) => {
  const { t } = useTranslation('charities');
  const insets = useScreenInsets();
  const { data: supportedCharities = [] } = useCharities();
  const addMutation = useAddCharity();
  const { isWriteDisabled, disabledMessage } = useWriteGuard();
  const isAtLimit = supportedCharities.length >= MAX_CHARITY_COUNT;
  const isDisabled = isWriteDisabled || isAtLimit;

  const addCharity = ({ id, name }) =>
    addMutation.mutate(id, {
      onSuccess: () => {
        showSuccessToast(t('added', { name }));
        navigation.popTo('Charities');
      },
      onError: error => showErrorToast(error.message),
    });

  const renderCharity = charity =>
    supportedCharities.some(({ id }) => id === charity.id) ? (
      <CharityListItem
        charity={charity}
        titleAccessory={
          <Badge label={t('search.supported')} icon="check" tone="success" />
        }
      />
    ) : (
      <CharityListItem
        charity={charity}
        accessibilityHint={t('search.addHint')}
        disabled={isDisabled || addMutation.isPending}
        onPress={() => addCharity(charity)}
        trailing={
          <AddIndicator
            isAdding={
              addMutation.isPending && addMutation.variables === charity.id
            }
            isDisabled={isDisabled}
          />
        }
      />
    );

  const notice = isWriteDisabled ? (
    <OfflineNotice message={disabledMessage} />
  ) : (
    <Notice message={t('limitReached', { maxCount: MAX_CHARITY_COUNT })} />
  );

  return (
    <Screen
      header={<NavigationHeader title={t('search.title')} />}
      isScrollable={false}
    >
      <CharitySearchList
        header={isDisabled && notice}
        renderCharity={renderCharity}
        bottomInset={insets.bottom}
      />
    </Screen>
  );
};
