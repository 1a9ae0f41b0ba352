import { HomeScreen } from '../../screens/home/HomeScreen';

export const homeScreens = [
  { name: 'Home', component: HomeScreen, path: '', tabIcon: 'home-variant' },
];
