import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowSec } from '../../../api/useNowSec';
import { useLanguage } from '../../../storage/storageHooks';
import type { RideSnapshot } from '../model/ride';
import { getRideDisplay, type RideDisplay } from './rideDisplay';
import type { Translator } from './rideText';

const PROGRESS_STEP_SEC = 5;

export function useRideDisplay(snapshot: RideSnapshot): RideDisplay {
  const nowSec = useNowSec(PROGRESS_STEP_SEC);
  return useMemo(() => getRideDisplay(snapshot, nowSec), [snapshot, nowSec]);
}

export function useTranslator(): Translator {
  return { t: useTranslation().t, language: useLanguage() };
}
