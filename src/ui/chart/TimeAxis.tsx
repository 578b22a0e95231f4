import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/FormatProvider';
import { Words } from '../Words';

export const TimeAxis = memo(function TimeAxis({ spanMs, end }: { spanMs: number; end?: string }): ReactNode {
  const format = useFormat();
  const [span, unit] = spanMs > 60_000 ? [spanMs / 60_000, 'min'] : [spanMs / 1000, 's'];
  return (
    <View style={styles.axis}>
      <Words look="tiny">−{format.amount(span, unit)}</Words>
      <Words look="tiny">−{format.amount(span / 2, unit)}</Words>
      <Words look="tiny">{end ?? format.t('now')}</Words>
    </View>
  );
});

const styles = StyleSheet.create({ axis: { flexDirection: 'row', justifyContent: 'space-between' } });
