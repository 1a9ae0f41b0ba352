import { Linking } from 'react-native';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

const getPathsByName = screens =>
  Object.fromEntries(screens.map(screen => [screen.name, screen.path]));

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
      Tabs: { screens: getPathsByName(TAB_SCREENS) },
      ...getPathsByName(STACK_SCREENS),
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
