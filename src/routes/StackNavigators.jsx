import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { WelcomeScreen } from '../screens/entry/WelcomeScreen';
import { LegalPageScreen } from '../screens/legal/LegalPageScreen';
import { stackScreens } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

export const SignedOutNavigator = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </Stack.Navigator>
);

export const SignedInNavigator = () => {
  // Waiting for the persisted cache lets the first frame show saved data.
  if (useIsRestoring()) {
    return null;
  }
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {stackScreens.map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
        />
      ))}
      <Stack.Screen name="LegalPage" component={LegalPageScreen} />
    </Stack.Navigator>
  );
};
