import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceSheet } from '../../../ui';
import { ALERT_SCOPES, type AlertFilter } from './useFilteredAlerts';

interface ScopePickerProps {
  scope: AlertFilter['scope'];
  onChange: (scope: AlertFilter['scope']) => void;
}

/** A chip that shows the current scope and opens a sheet with all of them. */
export function ScopePicker({ scope, onChange }: ScopePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip role="button" isSelected label={t(`alerts.scopes.${scope}`)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={t('alerts.scopeLabel')}
          choices={ALERT_SCOPES.map((value) => ({ value, title: t(`alerts.scopes.${value}`) }))}
          value={scope}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
