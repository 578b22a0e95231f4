import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { themedStyles, TOUCH_SIZE } from './theme';
import { Words } from './Words';

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T;
  nameOf(option: NoInfer<T>): string;
  onChange(option: NoInfer<T>): void;
  /** Separate chips that wrap, for more options than fit on a line. */
  chips?: boolean;
}

/** A segmented control. Paper's is 40 dp high and cuts its labels short on a narrow phone. */
export function Choice<T extends string | number>({
  label,
  options,
  value,
  nameOf,
  onChange,
  chips,
}: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, chips && styles.chips]}>
      {options.map((option, index) => (
        <TouchableRipple
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View
            style={[
              styles.segment,
              (chips || index === 0) && styles.first,
              (chips || index === options.length - 1) && styles.last,
              option === value && styles.chosen,
            ]}
          >
            <Words look="label" align="center" style={option === value && styles.chosenText}>
              {nameOf(option)}
            </Words>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexShrink: 1 },
  chips: { flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingVertical: 6, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.outline,
  },
  first: { borderLeftWidth: 1, borderTopLeftRadius: 18, borderBottomLeftRadius: 18 },
  last: { borderTopRightRadius: 18, borderBottomRightRadius: 18 },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  chosenText: { color: colors.onPrimary },
}));
