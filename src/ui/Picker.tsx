import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from './ListRow';
import { Popup } from './Popup';

export interface PickerProps<T> {
  title: string;
  options: readonly T[];
  value: T;
  nameOf(option: NoInfer<T>): string;
  onChange(option: NoInfer<T>): void;
}

/** A dialog that picks one option, and closes when it has. */
export function Picker<T extends string | number>(props: PickerProps<T> & { onClose(): void }): ReactNode {
  const { title, options, value, nameOf, onChange, onClose } = props;
  return (
    <Popup title={title} onClose={onClose}>
      {options.map((option) => (
        <ListRow
          key={option}
          role="radio"
          aria-checked={option === value}
          icon={option === value ? 'radiobox-marked' : 'radiobox-blank'}
          title={nameOf(option)}
          style={styles.option}
          onPress={() => {
            onClose();
            onChange(option);
          }}
        />
      ))}
    </Popup>
  );
}

const styles = StyleSheet.create({
  option: { backgroundColor: 'transparent', minHeight: 48, marginHorizontal: 0, paddingHorizontal: 24 },
});
