import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/FormatProvider';
import { useAppTheme } from './theme';
import { Words } from './Words';

export function Waiting({ message }: { message?: string }): ReactNode {
  const { t } = useFormat();
  const { colors } = useAppTheme();
  return (
    <View style={styles.page}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('reading')} />
      <Words tone="muted" align="center">
        {message ?? t('reading')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
});
