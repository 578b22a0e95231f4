import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from './ListRow';

interface Props extends ComponentProps<typeof ListRow> {
  checked: boolean | 'mixed';
  onChange(checked: boolean): void;
}

export function CheckRow({ checked, onChange, ...row }: Props): ReactNode {
  const icon = checked === 'mixed' ? 'minus-box' : checked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={checked}
      icon={icon}
      onPress={() => onChange(checked !== true)}
    />
  );
}
