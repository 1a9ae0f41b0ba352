export const homeScreens = [
  { name: 'Home', component: () => null, path: '', tabIcon: 'home-variant' },
];
