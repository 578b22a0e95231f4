import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TestKey } from '../checks/registry';
import type { SectionKey } from '../info/registry';
import type { ToolKey } from '../tools/registry';

export type Routes = {
  Onboarding: undefined;
  Home: undefined;
  Settings: undefined;
  Section: { section: SectionKey };
  Sensors: undefined;
  Sensor: { sensorKey: string };
  SensorCheck: undefined;
  Recordings: undefined;
  App: { packageName: string };
  AppList: { title: string; packageNames: string[] };
  Tool: { tool: ToolKey };
  HardwareTest: { testKey: TestKey };
  TestReport: undefined;
  Purchase: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useStack(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
