import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsWide} from '@shared/theme/theme';
import {useTabs} from './useTabs';
import {WaveTabBar} from './WaveTabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const tabs = useTabs();
  const hasBar = !useIsWide() && tabs.length > 1;
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => hasBar && <WaveTabBar {...props} tabs={tabs} />}>
      {tabs.map(({name, component}) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
