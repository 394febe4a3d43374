import { Children, type ReactNode } from 'react';
import { LIST_ROW_TEXT_INSET } from '../controls/ListRow';
import { Divider } from './Divider';

export interface DividedRowsProps {
  /** Default: where the text of a row with an icon starts. */
  inset?: number;
  children: ReactNode;
}

export function DividedRows({ inset = LIST_ROW_TEXT_INSET, children }: DividedRowsProps): ReactNode {
  return Children.map(children, (row, index) => (
    <>
      {index > 0 && <Divider inset={inset} />}
      {row}
    </>
  ));
}
