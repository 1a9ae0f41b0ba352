import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  PromptCard,
  Section,
  SkeletonList,
} from '../../components/common';
import { DonationListItem } from '../../components/donations/DonationListItem';
import { SectionError } from './SectionError';

export const RecentDonations = ({ query }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const donations = query.data;
  const hasDonations = donations?.length > 0;
  const seeAllAction = {
    label: t('common:seeAll'),
    'aria-label': t('donations.seeAll'),
    onPress: () => navigation.navigate('Donations'),
  };
  const openDonation = donation =>
    navigation.navigate('DonationDetail', { donationId: donation.id });

  return (
    <Section title={t('donations.title')} action={hasDonations && seeAllAction}>
      {query.isPending && <SkeletonList rowCount={2} />}
      {query.isLoadingError && (
        <SectionError message={t('donations.error')} query={query} />
      )}
      {donations?.length === 0 && (
        <PromptCard
          icon="hand-heart"
          message={t('donations.empty')}
          action={{
            label: t('account:howItWorks.title'),
            onPress: () => navigation.navigate('HowItWorks'),
          }}
        />
      )}
      {hasDonations && (
        <ListGroup>
          {donations.map(donation => (
            <DonationListItem
              key={donation.id}
              donation={donation}
              isCompact
              onPress={openDonation}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
};
