import { OPERATOR_CREDITS } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, SegmentedControl, SPACING, useIsLargeText } from '../../../ui';
import { ScopePicker } from './ScopePicker';
import { ALERT_SCOPES, type AlertFilter } from './useFilteredAlerts';

interface AlertFilterBarProps {
  filter: AlertFilter;
  onChange: (filter: AlertFilter) => void;
}

export function AlertFilterBar({ filter, onChange }: AlertFilterBarProps): ReactElement {
  const { t } = useTranslation();
  // The bar does not scroll with the list, and stacked segments would take half of the screen.
  const hasScopePicker = useIsLargeText();
  const scopes = ALERT_SCOPES.map((scope) => ({ value: scope, label: t(`alerts.scopes.${scope}`) }));
  const operators = [{ id: undefined, displayName: t('alerts.allOperators') }, ...OPERATOR_CREDITS];
  const selectScope = (scope: AlertFilter['scope']): void => onChange({ ...filter, scope });
  return (
    <>
      {!hasScopePicker && (
        <View style={styles.segments}>
          <SegmentedControl
            label={t('alerts.scopeLabel')}
            options={scopes}
            value={filter.scope}
            onChange={selectScope}
          />
        </View>
      )}
      <ChipRow>
        {hasScopePicker && <ScopePicker scope={filter.scope} onChange={selectScope} />}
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
