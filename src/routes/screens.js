import { AccountScreen } from '../screens/account/AccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { HowItWorksScreen } from '../screens/account/HowItWorksScreen';
import { AddCardScreen } from '../screens/cards/AddCardScreen';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { CharitiesScreen } from '../screens/charities/CharitiesScreen';
import { CharitySearchScreen } from '../screens/charities/CharitySearchScreen';
import { ClaimsScreen } from '../screens/claims/ClaimsScreen';
import { MissingDonationScreen } from '../screens/claims/MissingDonationScreen';
import { DonationDetailScreen } from '../screens/donations/DonationDetailScreen';
import { DonationsScreen } from '../screens/donations/DonationsScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MerchantDetailScreen } from '../screens/merchant-detail/MerchantDetailScreen';
import { MerchantsScreen } from '../screens/merchants/MerchantsScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';

/** In both tables, `path` is the screen's nearkind:// link. */
export const TAB_SCREENS = [
  { name: 'Home', component: HomeScreen, path: '', tabIcon: 'home-variant' },
  {
    name: 'Merchants',
    component: MerchantsScreen,
    path: 'merchants',
    tabIcon: 'storefront',
  },
  {
    name: 'Donations',
    component: DonationsScreen,
    path: 'donations',
    tabIcon: 'hand-heart',
  },
  {
    name: 'Account',
    component: AccountScreen,
    path: 'account',
    tabIcon: 'account-circle',
  },
];

export const STACK_SCREENS = [
  {
    name: 'MerchantDetail',
    component: MerchantDetailScreen,
    path: 'merchants/:merchantId',
  },
  { name: 'Events', component: EventsScreen, path: 'events' },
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
  { name: 'EditProfile', component: EditProfileScreen, path: 'profile' },
  { name: 'HowItWorks', component: HowItWorksScreen, path: 'how-it-works' },
  { name: 'Cards', component: CardsScreen, path: 'cards' },
  { name: 'AddCard', component: AddCardScreen, path: 'cards/add' },
  { name: 'Charities', component: CharitiesScreen, path: 'charities' },
  {
    name: 'CharitySearch',
    component: CharitySearchScreen,
    path: 'charities/search',
  },
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'notifications/settings',
  },
];
