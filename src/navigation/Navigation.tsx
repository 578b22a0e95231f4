import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AppDetailScreen } from '../apps/AppDetailScreen';
import { AppListScreen } from '../apps/AppListScreen';
import { TestReportScreen } from '../checks/TestReportScreen';
import { TestScreen } from '../checks/TestScreen';
import { SectionScreen } from '../info/SectionScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { SensorCheckScreen } from '../sensors/check/SensorCheckScreen';
import { SensorScreen } from '../sensors/detail/SensorScreen';
import { SensorsScreen } from '../sensors/list/SensorsScreen';
import { RecordingsScreen } from '../sensors/recording/RecordingsScreen';
import { PurchaseScreen } from '../settings/PurchaseScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { useSettings } from '../store/settings';
import { ToolScreen } from '../tools/ToolScreen';
import { Guard } from '../ui/Guard';
import { useAppTheme } from '../ui/theme';
import { HomeTabs } from './HomeTabs';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function Navigation(): ReactNode {
  const [{ onboarded }] = useSettings();
  const { dark, colors } = useAppTheme();
  return (
    <NavigationContainer theme={dark ? DarkTheme : DefaultTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
        screenLayout={({ children }) => <Guard>{children}</Guard>}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Section" component={SectionScreen} />
            <Stack.Screen name="Sensors" component={SensorsScreen} />
            <Stack.Screen name="Sensor" component={SensorScreen} />
            <Stack.Screen name="SensorCheck" component={SensorCheckScreen} />
            <Stack.Screen name="Recordings" component={RecordingsScreen} />
            <Stack.Screen name="App" component={AppDetailScreen} />
            <Stack.Screen name="AppList" component={AppListScreen} />
            <Stack.Screen name="Tool" component={ToolScreen} />
            <Stack.Screen name="HardwareTest" component={TestScreen} />
            <Stack.Screen name="TestReport" component={TestReportScreen} />
            <Stack.Screen name="Purchase" component={PurchaseScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
