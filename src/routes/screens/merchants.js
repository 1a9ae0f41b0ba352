export const merchantScreens = [
  {
    name: 'Merchants',
    component: () => null,
    path: 'merchants',
    tabIcon: 'storefront',
  },
];
