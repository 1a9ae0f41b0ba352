import { EventsScreen } from '../../screens/events/EventsScreen';
import { MerchantDetailScreen } from '../../screens/merchant-detail/MerchantDetailScreen';
import { MerchantsScreen } from '../../screens/merchants/MerchantsScreen';

export const merchantScreens = [
  {
    name: 'Merchants',
    component: MerchantsScreen,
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
