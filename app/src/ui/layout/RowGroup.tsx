import type { ReactElement } from 'react';
import { Card } from './Card';
import { DividedRows, type DividedRowsProps } from './DividedRows';
import { SectionHeader } from './SectionHeader';

/** A titled card of rows, and the dividers between them. */
export function RowGroup({ title, ...rowProps }: DividedRowsProps & { title: string }): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        <DividedRows {...rowProps} />
      </Card>
    </>
  );
}
