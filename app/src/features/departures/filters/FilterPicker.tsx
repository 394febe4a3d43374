import type { Route } from '@transit/core';
import isDeepEqual from 'fast-deep-equal';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DepartureFilter } from '../../../storage/records';
import { Chip, Icon, LineBadgeColumn, ModalSheet, Row, SPACING, Text, Touchable } from '../../../ui';

const MAX_SUBTITLE_LINE_COUNT = 3;

export interface FilterChoice {
  filter: DepartureFilter;
  title: string;
  subtitle: string;
  route?: Route;
}

interface FilterPickerProps {
  label: string;
  choices: FilterChoice[];
  /** The current filter, if it is of this picker's type. */
  filter: DepartureFilter | null;
  onChange: (filter: DepartureFilter) => void;
}

/** A chip that opens a list of choices. It is hidden while there is nothing to choose between. */
export function FilterPicker({ label, choices, filter, onChange }: FilterPickerProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (choices.length < 2 && filter === null) return null;
  const selectedChoice = choices.find((choice) => isDeepEqual(choice.filter, filter));

  function selectChoice(choice: FilterChoice): void {
    setIsOpen(false);
    onChange(choice.filter);
  }

  return (
    <>
      <Chip
        role="button"
        label={selectedChoice?.title ?? label}
        isSelected={filter !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={label} onClose={() => setIsOpen(false)}>
          {choices.map((choice) => (
            <Touchable
              key={JSON.stringify(choice.filter)}
              role="radio"
              feedback="highlight"
              aria-label={`${choice.title}, ${choice.subtitle}`}
              aria-checked={choice === selectedChoice}
              onPress={() => selectChoice(choice)}
            >
              <Row gap={SPACING.md} style={styles.row}>
                {choice.route && <LineBadgeColumn route={choice.route} />}
                <View style={styles.text}>
                  <Text variant="destination" weight="medium">
                    {choice.title}
                  </Text>
                  <Text variant="detail" color="secondary" numberOfLines={MAX_SUBTITLE_LINE_COUNT}>
                    {choice.subtitle}
                  </Text>
                </View>
                {choice === selectedChoice && <Icon icon={Check} color="action" />}
              </Row>
            </Touchable>
          ))}
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
