import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  NavigationHeader,
  Screen,
  SkeletonList,
} from '../../components/common';
import { useProfile } from '../../hooks/useProfile';
import { ProfileForm } from './ProfileForm';

export const EditProfileScreen = () => {
  const { t } = useTranslation('account');
  const profileQuery = useProfile();
  const header = <NavigationHeader title={t('editProfile.title')} />;

  if (profileQuery.data) {
    return <ProfileForm header={header} profile={profileQuery.data} />;
  }
  return (
    <Screen header={header}>
      {profileQuery.isPending ? (
        <SkeletonList rowCount={2} />
      ) : (
        <ErrorState
          title={t('editProfile.error')}
          onRetry={profileQuery.refetch}
        />
      )}
    </Screen>
  );
};
