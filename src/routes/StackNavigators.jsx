import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { useOnboarding } from '../hooks/useOnboarding';
import { WelcomeScreen } from '../screens/entry/WelcomeScreen';
import { LegalPageScreen } from '../screens/legal/LegalPageScreen';
import { CardStepScreen } from '../screens/onboarding/CardStepScreen';
import { CharityStepScreen } from '../screens/onboarding/CharityStepScreen';
import { LocationStepScreen } from '../screens/onboarding/LocationStepScreen';
import { OfflinePrefetch } from './OfflinePrefetch';
import { PushBridge } from './PushBridge';
import { STACK_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

export const SignedOutNavigator = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </Stack.Navigator>
);

const renderOnboardingScreens = finishOnboarding => (
  <>
    <Stack.Screen name="OnboardingCharity" component={CharityStepScreen} />
    <Stack.Screen name="OnboardingCard" component={CardStepScreen} />
    <Stack.Screen name="OnboardingLocation">
      {() => <LocationStepScreen onFinish={finishOnboarding} />}
    </Stack.Screen>
  </>
);

const renderMainScreens = () => (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {STACK_SCREENS.map(({ name, component }) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </>
);

export const SignedInNavigator = () => {
  const { isOnboarding, finishOnboarding } = useOnboarding();
  // Waiting for the persisted cache lets the first frame show saved data.
  if (useIsRestoring()) {
    return null;
  }
  return (
    <PushBridge>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isOnboarding
          ? renderOnboardingScreens(finishOnboarding)
          : renderMainScreens()}
        <Stack.Screen name="LegalPage" component={LegalPageScreen} />
      </Stack.Navigator>
      {!isOnboarding && <OfflinePrefetch />}
    </PushBridge>
  );
};
