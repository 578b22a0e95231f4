import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/FormatProvider';
import { Glyph } from '../ui/Glyph';
import { Words } from '../ui/Words';
import { formatStatusDetail, STATUS_ICONS } from './statusFormat';
import type { TestSummary } from './testResults';

export function StatusLabel({ summary }: { summary: TestSummary }): ReactNode {
  const format = useFormat();
  const icon = STATUS_ICONS[summary.status];
  return (
    <View testID="testStatus" aria-live="polite" style={styles.container}>
      <View style={styles.row}>
        <Glyph {...icon} size={28} />
        <Words look="figure" tone={icon.tone}>
          {format.t(`hardwareTests.statuses.${summary.status}`)}
        </Words>
      </View>
      <Words look="caption" align="center">
        {formatStatusDetail(summary, format)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
