import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RadioRow, type RowContent } from '../controls/ListRow';
import { DividedRows } from '../layout/DividedRows';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/tokens';
import { ModalSheet } from './ModalSheet';

export interface ChoiceSheetProps<Value> {
  title: string;
  /** Shown under the choices. */
  note?: string;
  choices: readonly (RowContent & { value: NoInfer<Value> })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also called before `onChange`. */
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  title,
  note,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  function chooseValue(chosenValue: Value): void {
    onClose();
    onChange(chosenValue);
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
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
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm } });
