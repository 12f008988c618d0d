import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/ui';

/** A row of a list that mixes several kinds. It is drawn only when it scrolls into view. */
export interface Row {
  key: string;
  kind: string;
  draw: () => ReactElement;
}

/** How a `CardList` reads such rows. */
export const mixedRows = {
  keyOf: (row: Row) => `${row.kind} ${row.key}`,
  kindOf: (row: Row) => row.kind,
  cardOf: (row: Row) => row.draw(),
};

/** Rows under a heading, or nothing if there are none. */
export const headed = (title: string, rows: Row[]): Row[] =>
  rows[0]
    ? [{ key: rows[0].key, kind: 'heading', draw: () => <SectionHeading title={title} /> }, ...rows]
    : [];
