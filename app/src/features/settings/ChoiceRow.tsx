import type { LucideIcon } from 'lucide-react-native';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Divider,
  LIST_ROW_TEXT_INSET,
  ListRow,
  ModalSheet,
  RadioRow,
  SPACING,
  Text,
  type RowContent,
} from '../../ui';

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
          {choices.map(({ value: choiceValue, ...content }, index) => (
            <Fragment key={content.title}>
              {index > 0 && <Divider inset={content.icon ? LIST_ROW_TEXT_INSET : SPACING.gutter} />}
              <RadioRow
                {...content}
                isSelected={choiceValue === value}
                onPress={() => chooseValue(choiceValue)}
              />
            </Fragment>
          ))}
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
