import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { tabScreens } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export const TabNavigator = () => {
  const { t } = useTranslation('app');
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {tabScreens.map(({ name, component, options, tabIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ ...options, title: t(`tabs.${name}`), tabIcon }}
        />
      ))}
    </Tab.Navigator>
  );
};
