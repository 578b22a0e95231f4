import { createNavigatorFactory } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TabNavigator } from './TabNavigator';
import { TAB_NAMES, TABS } from './tabs';

const Tabs = createNavigatorFactory(TabNavigator)();

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TABS[name].component} />
      ))}
    </Tabs.Navigator>
  );
}
