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
      Onboarding: 'onboarding',
      Tabs: { screens: getPathsByName(tabScreens) },
      ...getPathsByName(stackScreens),
    },
  },
};
