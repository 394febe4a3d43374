import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DividedRows, ListRow, ModalSheet, RadioRow, SPACING, Text, type RowContent } from '../../ui';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  /** Shown under the choices. */
  note?: string;
  choices: readonly (RowContent & { value: NoInfer<Value> })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens a sheet with all of them. */
export function ChoiceRow<Value>({
  icon,
  title,
  note,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const currentTitle = choices.find((choice) => choice.value === value)?.title;

  function chooseValue(chosenValue: Value): void {
    setIsOpen(false);
    onChange(chosenValue);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={currentTitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={title} onClose={() => setIsOpen(false)}>
          <DividedRows inset={choices[0]?.icon ? undefined : SPACING.gutter}>
            {choices.map(({ value: choiceValue, ...content }) => (
              <RadioRow
                key={content.title}
                {...content}
                isSelected={choiceValue === value}
                onPress={() => chooseValue(choiceValue)}
              />
            ))}
          </DividedRows>
          {note !== undefined && (
            <Text variant="detail" color="secondary" style={styles.note}>
              {note}
            </Text>
          )}
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm } });
