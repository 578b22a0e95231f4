import { setStringAsync } from 'expo-clipboard';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isMissing } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { AllowAction } from './AllowAction';
import type { Fact } from './rows';
import { GUTTER, themedStyles, TOUCH_SIZE } from './theme';
import { useToast } from './ToastProvider';
import { useAttempt } from './useAttempt';
import { Words } from './Words';

/** A label and its value, copied by a long press. It renders again only when the fact itself changes. */
export const FactRow = memo(
  function FactRow({ label, value, note, permission }: Fact): ReactNode {
    const styles = useStyles();
    const format = useFormat();
    const { t } = format;
    const toast = useToast();
    const attempt = useAttempt();
    const text = format.value(value);
    const remark = format.reason(value) ?? note;

    const copy = (): Promise<void> =>
      attempt(t('copyFailed'), async () => {
        await setStringAsync(text);
        toast(t('copied', { label }));
      });

    return (
      <View testID={`fact:${label}`} style={styles.row}>
        <TouchableRipple
          role="button"
          accessibilityHint={t('copyHint')}
          accessibilityActions={[{ name: 'longpress', label: t('copy') }]}
          onAccessibilityAction={copy}
          onLongPress={copy}
          style={styles.fact}
        >
          <>
            <Words tone="muted" style={styles.label}>
              {label}
            </Words>
            <View style={styles.value}>
              <Words tone={isMissing(value) ? 'muted' : 'plain'} align="right">
                {text}
              </Words>
              {remark !== undefined && (
                <Words look="caption" align="right">
                  {remark}
                </Words>
              )}
            </View>
          </>
        </TouchableRipple>
        {permission && isMissing(value) && value.missing === 'permission' && (
          <AllowAction emphasis="text" permission={permission} />
        )}
      </View>
    );
  },
  (before, after) => replaceEqualDeep(before, after) === before,
);

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.surfaceVariant,
  },
  fact: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
}));
