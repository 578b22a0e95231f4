import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppsCard } from './AppsCard';
import { BatteryCard } from './BatteryCard';
import { CpuCard } from './CpuCard';
import { NetworkCard } from './NetworkCard';
import { RamCard } from './RamCard';
import { ScreenTimeCard } from './ScreenTimeCard';
import { SensorsCard } from './SensorsCard';
import { StorageCard } from './StorageCard';

export function DashboardTab(): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      <CpuCard />
      <RamCard />
      <BatteryCard />
      <StorageCard volume="internal" />
      <StorageCard volume="external" />
      <SensorsCard />
      <NetworkCard />
      <AppsCard />
      <ScreenTimeCard />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 6 } });
