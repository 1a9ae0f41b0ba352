import { Linking } from 'react-native';
import { stackScreens, tabScreens } from './screens';

const getPathsByName = screens =>
  Object.fromEntries(
    screens
      .filter(screen => screen.path !== undefined)
      .map(screen => [screen.name, screen.path]),
  );

const LINKING_OPTIONS = {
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

/** The navigator mounts again for each session, and only its first mount may open the launch URL. */
export const createLinking = () => {
  let hasReadLaunchUrl = false;
  const getInitialURL = () => {
    const launchUrl = hasReadLaunchUrl ? null : Linking.getInitialURL();
    hasReadLaunchUrl = true;
    return launchUrl;
  };
  return { ...LINKING_OPTIONS, getInitialURL };
};
