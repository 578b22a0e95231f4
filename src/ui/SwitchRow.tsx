import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from './ListRow';
import { themedStyles } from './theme';

interface Props {
  title: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control. It draws its own Material 3 track, because Paper's Switch would nest a second one. */
export function SwitchRow({ title, detail, isOn, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      detail={detail}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={isOn ? styles.thumbOn : styles.thumbOff} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumbOff: { width: 16, height: 16, margin: 6, borderRadius: 8, backgroundColor: colors.outline },
  thumbOn: { width: 24, height: 24, margin: 2, borderRadius: 12, backgroundColor: colors.onPrimary },
}));
