export const accountScreens = [
  {
    name: 'Account',
    component: () => null,
    path: 'account',
    tabIcon: 'account-circle',
  },
];
