import { stackScreens, tabScreens } from './screens';

const getPathsByName = screens =>
  Object.fromEntries(
    screens
      .filter(screen => screen.path !== undefined)
      .map(screen => [screen.name, screen.path]),
  );

export const linking = {
  prefixes: ['nearkind://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      OnboardingCharity: 'onboarding/charity',
      OnboardingCard: 'onboarding/card',
      OnboardingLocation: 'onboarding/location',
      Tabs: { screens: getPathsByName(tabScreens) },
      ...getPathsByName(stackScreens),
    },
  },
};
