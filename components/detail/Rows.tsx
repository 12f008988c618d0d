import { Children, Fragment, type ReactNode } from 'react';
import { Card, Divider, SectionHeading } from '@/components/ui';

/** A titled card of rows with lines between them. Without rows it draws nothing. */
export function Rows({ title, children }: { title: string; children: ReactNode }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <Card flush>
        {rows.map((row, position) => (
          <Fragment key={position}>
            {position > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
