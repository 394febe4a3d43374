import { getStopName } from '@transit/core';
import { truncateLabel } from '../../../storage/label';
import type { StopSummary } from '../../../storage/records';
import { useStorage } from '../../../storage/storageContext';
import { useLanguage } from '../../../storage/storageHooks';
import { useShowAddResult } from '../card/useShowAddResult';

export function useAddFavourite(): (stop: StopSummary) => void {
  const { favourites } = useStorage();
  const language = useLanguage();
  const showAddResult = useShowAddResult();
  return (stop) => {
    const label = truncateLabel(getStopName(stop, language));
    showAddResult(favourites.addItem(stop, label), label);
  };
}
