import { AccountScreen } from '../../screens/account/AccountScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { HowItWorksScreen } from '../../screens/account/HowItWorksScreen';
import { AddCardScreen } from '../../screens/cards/AddCardScreen';
import { CardsScreen } from '../../screens/cards/CardsScreen';

export const accountScreens = [
  {
    name: 'Account',
    component: AccountScreen,
    path: 'account',
    tabIcon: 'account-circle',
  },
  { name: 'EditProfile', component: EditProfileScreen, path: 'profile' },
  { name: 'HowItWorks', component: HowItWorksScreen, path: 'how-it-works' },
  { name: 'Cards', component: CardsScreen, path: 'cards' },
  { name: 'AddCard', component: AddCardScreen, path: 'cards/add' },
];
