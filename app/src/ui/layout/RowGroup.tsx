import { Children, type ReactElement, type ReactNode } from 'react';
import { LIST_ROW_TEXT_INSET } from '../controls/ListRow';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

/** A titled card of rows with icons, and the dividers between them. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider inset={LIST_ROW_TEXT_INSET} />}
            {row}
          </>
        ))}
      </Card>
    </>
  );
}
