import { Children, type ReactNode } from 'react';
import { useListRowTextInset } from '../controls/ListRow';
import { Divider } from './Divider';

export interface DividedRowsProps {
  /** Default: where the text of a `ListRow` with an icon starts. */
  inset?: number;
  children: ReactNode;
}

export function DividedRows({ inset, children }: DividedRowsProps): ReactNode {
  const defaultInset = useListRowTextInset();
  return Children.map(children, (row, index) => (
    <>
      {index > 0 && <Divider inset={inset ?? defaultInset} />}
      {row}
    </>
  ));
}
