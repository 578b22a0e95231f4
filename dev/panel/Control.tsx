import type { ReactNode } from 'react';

interface Props {
  name: string;
  options: readonly unknown[];
  value: unknown;
  onChange(value: unknown): void;
}

export function inWords(name: unknown): string {
  return String(name)
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/^./, (letter) => letter.toUpperCase());
}

export function Control({ name, options, value, onChange }: Props): ReactNode {
  return (
    <label>
      {inWords(name)}
      {typeof value === 'boolean' ? (
        <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
      ) : (
        <select
          aria-label={inWords(name)}
          value={String(value)}
          onChange={({ target }) => onChange(options[target.selectedIndex])}
        >
          {options.map((option) => (
            <option key={String(option)} value={String(option)}>
              {inWords(option)}
            </option>
          ))}
        </select>
      )}
    </label>
  );
}
