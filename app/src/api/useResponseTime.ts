import { parseIsoTime, type LiveResponse } from '@transit/core';
import { useFormatters } from '../i18n/useFormatters';
import { useNowSec } from './useNowSec';

/** Formats the `serverTime` of `response` for an "as of" note, such as "yesterday 17:21". Empty without one. */
export function useResponseTime(response: LiveResponse | undefined): string {
  const { formatDayAndTime } = useFormatters();
  const nowSec = useNowSec();
  return response ? formatDayAndTime(parseIsoTime(response.serverTime), nowSec) : '';
}
