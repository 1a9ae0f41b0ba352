export const donationScreens = [
  {
    name: 'Donations',
    component: () => null,
    path: 'donations',
    tabIcon: 'hand-heart',
  },
];
