import type { MapStore } from 'nanostores';
import { useEffect, useId } from 'react';
import { createRequiredContext } from '../../../services/createRequiredContext';
import type { CardStatus } from './listStatus';

/** Holds the status of each visible card, so that a poll renders the banner and not the list. */
export type CardStatusStore = MapStore<Record<string, CardStatus | undefined>>;

export const [CardStatusContext, useCardStatusStore] =
  createRequiredContext<CardStatusStore>('CardStatusContext');

export function useReportCardStatus({ status, response }: CardStatus, isVisible: boolean): void {
  const store = useCardStatusStore();
  const key = useId();
  useEffect(() => {
    if (isVisible) store.setKey(key, { status, response });
    return () => store.setKey(key, undefined);
  }, [store, key, isVisible, status, response]);
}
