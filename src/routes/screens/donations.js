import { ClaimsScreen } from '../../screens/claims/ClaimsScreen';
import { MissingDonationScreen } from '../../screens/claims/MissingDonationScreen';
import { DonationDetailScreen } from '../../screens/donations/DonationDetailScreen';
import { DonationsScreen } from '../../screens/donations/DonationsScreen';

export const donationScreens = [
  {
    name: 'Donations',
    component: DonationsScreen,
    path: 'donations',
    tabIcon: 'hand-heart',
  },
  {
    name: 'DonationDetail',
    component: DonationDetailScreen,
    path: 'donations/:donationId',
  },
  {
    name: 'MissingDonation',
    component: MissingDonationScreen,
    path: 'missing-donation',
  },
  { name: 'Claims', component: ClaimsScreen, path: 'claims' },
];
