import { EventsScreen } from '../../screens/events/EventsScreen';
import { MerchantDetailScreen } from '../../screens/merchant-detail/MerchantDetailScreen';

export const merchantScreens = [
  {
    name: 'Merchants',
    component: () => null,
    path: 'merchants',
    tabIcon: 'storefront',
  },
  {
    name: 'MerchantDetail',
    component: MerchantDetailScreen,
    path: 'merchants/:merchantId',
  },
  { name: 'Events', component: EventsScreen, path: 'events' },
];
