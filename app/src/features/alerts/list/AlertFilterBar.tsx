import { OPERATOR_CREDITS } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, SegmentedControl, SPACING, useIsLargeText } from '../../../ui';
import { ALERT_SCOPES, type AlertFilter } from './useFilteredAlerts';

interface AlertFilterBarProps {
  filter: AlertFilter;
  onChange: (filter: AlertFilter) => void;
}

function ScopeControl({ filter, onChange }: AlertFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const options = ALERT_SCOPES.map((scope) => ({ value: scope, label: t(`alerts.scopes.${scope}`) }));
  const selectScope = (scope: AlertFilter['scope']): void => onChange({ ...filter, scope });

  // The bar does not scroll with the list, and stacked segments would take half of the screen.
  if (useIsLargeText()) {
    return (
      <ChipRow>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === filter.scope}
            onPress={() => selectScope(value)}
          />
        ))}
      </ChipRow>
    );
  }
  return (
    <View style={styles.segments}>
      <SegmentedControl
        label={t('alerts.scopeLabel')}
        options={options}
        value={filter.scope}
        onChange={selectScope}
      />
    </View>
  );
}

export function AlertFilterBar({ filter, onChange }: AlertFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const operators = [{ id: undefined, displayName: t('alerts.allOperators') }, ...OPERATOR_CREDITS];
  return (
    <>
      <ScopeControl filter={filter} onChange={onChange} />
      <ChipRow>
        {operators.map(({ id, displayName }) => (
          <Chip
            key={displayName}
            label={displayName}
            isSelected={id === filter.operatorId}
            onPress={() => onChange({ ...filter, operatorId: id })}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: SPACING.gutter } });
