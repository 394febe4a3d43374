import { useTranslation } from 'react-i18next';
import type { AddResult } from '../../../storage/labelledList';
import { useShowToast } from '../../../ui';

/** Returns a function that reports the result of adding a record. `App` reports failed writes. */
export function useShowAddResult(): (result: AddResult, label: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (result, label) => {
    if (result === 'writeFailed' || result === 'invalidLabel') return;
    showToast({ message: t(`favourites.addResults.${result}`, { label }), isError: result !== 'ok' });
  };
}
