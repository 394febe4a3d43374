import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { DividedRows } from './DividedRows';
import { SectionHeader } from './SectionHeader';

/** A titled card of rows with icons, and the dividers between them. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        <DividedRows>{children}</DividedRows>
      </Card>
    </>
  );
}
