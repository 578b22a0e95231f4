import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { valueOr } from '../../modules/device/src/reading';
import { CORE_SPEEDS } from '../live/sources';
import { useLive } from '../live/useLive';
import { GUTTER } from '../ui/theme';
import { CoreBars } from './CoreBars';

export function CpuChart(): ReactNode {
  const speeds = valueOr(useLive(CORE_SPEEDS).value, undefined);
  return <View style={styles.chart}>{speeds && <CoreBars cores={speeds.cores} height={96} />}</View>;
}

const styles = StyleSheet.create({ chart: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
