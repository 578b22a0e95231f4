import type { ReactElement } from 'react';
import { FactRow } from './FactRow';
import { Heading } from './Heading';
import type { Row } from './rows';

/** A list's `renderItem` for rows. */
export function renderRow({ item }: { item: Row }): ReactElement {
  return 'heading' in item ? <Heading>{item.heading}</Heading> : <FactRow {...item} />;
}
