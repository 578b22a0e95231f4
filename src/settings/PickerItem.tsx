import { useState, type ReactNode } from 'react';
import { List } from 'react-native-paper';
import type { GlyphName } from '../ui/Glyph';
import { Picker, type PickerProps } from '../ui/Picker';

/** A setting that shows its value, and opens a dialog to change it. */
export function PickerItem<T extends string | number>({
  icon,
  ...picker
}: PickerProps<T> & { icon: GlyphName }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <List.Item
        role="button"
        title={picker.title}
        titleNumberOfLines={2}
        description={picker.nameOf(picker.value)}
        left={(props) => <List.Icon {...props} icon={icon} />}
        onPress={() => setOpen(true)}
      />
      {open && <Picker {...picker} onClose={() => setOpen(false)} />}
    </>
  );
}
