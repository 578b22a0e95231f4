import type { ComponentProps, ReactNode } from 'react';
import { Glyph } from './Glyph';
import { ListRow } from './ListRow';

/** A row that opens another screen. */
export function LinkRow(props: ComponentProps<typeof ListRow>): ReactNode {
  return <ListRow {...props} trailing={<Glyph name="chevron-right" tone="muted" />} />;
}
