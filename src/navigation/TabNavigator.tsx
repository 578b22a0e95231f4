import { TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/FormatProvider';
import { Guard } from '../ui/Guard';
import { Screen } from '../ui/Screen';
import { BottomBar } from './BottomBar';
import { useStack } from './routes';
import type { TabName } from './tabs';

/** Tabs on the app's own bottom bar. A tab mounts when first opened, and Back returns to the first tab. */
export function TabNavigator({ children }: { children: ReactNode }): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
    backBehavior: 'firstRoute',
  });
  const current = state.routes[state.index].name as TabName;
  const [opened, setOpened] = useState<string[]>([]);
  if (!opened.includes(current)) setOpened([...opened, current]);

  return (
    <Screen
      root
      title={current === 'dashboard' ? 'Glassback' : t(`tab.${current}`)}
      actions={[
        { icon: 'cog-outline', label: t('settings.title'), onPress: () => stack.navigate('Settings') },
      ]}
      footer={<BottomBar current={current} onSelect={(name) => navigation.navigate(name)} />}
    >
      <NavigationContent>
        {state.routes.map(({ key, name }) => (
          <View key={key} style={name === current ? styles.shown : styles.hidden}>
            <Guard>{opened.includes(name) && descriptors[key].render()}</Guard>
          </View>
        ))}
      </NavigationContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
