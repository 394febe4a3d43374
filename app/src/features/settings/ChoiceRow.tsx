import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ChoiceSheet, ListRow, type ChoiceSheetProps } from '../../ui';

interface ChoiceRowProps<Value> extends Omit<ChoiceSheetProps<Value>, 'onClose'> {
  icon: LucideIcon;
}

/** A row that shows the current choice and opens a sheet with all of them. */
export function ChoiceRow<Value>({ icon, ...sheetProps }: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, choices, value } = sheetProps;
  const currentTitle = choices.find((choice) => choice.value === value)?.title;
  return (
    <>
      <ListRow icon={icon} title={title} value={currentTitle} onPress={() => setIsOpen(true)} />
      {isOpen && <ChoiceSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
