import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export const TabNavigator = () => {
  const { t } = useTranslation('app');
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TAB_SCREENS.map(({ name, component, tabIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`tabs.${name}`), tabIcon }}
        />
      ))}
    </Tab.Navigator>
  );
};
