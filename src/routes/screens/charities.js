import { CharitiesScreen } from '../../screens/charities/CharitiesScreen';
import { CharitySearchScreen } from '../../screens/charities/CharitySearchScreen';

export const charityScreens = [
  { name: 'Charities', component: CharitiesScreen, path: 'charities' },
  {
    name: 'CharitySearch',
    component: CharitySearchScreen,
    path: 'charities/search',
  },
];
