import { formatClockTime, getStopName, type Language } from '@transit/core';
import type { TFunction } from 'i18next';
import { createFormatters } from '../../../i18n/formatters';
import { formatPlatform } from '../../../ui/transit/PlatformLabel';
import type { RideDisplay } from './rideDisplay';
import { getDepartureDisplay, type RideCountdown } from './rideTarget';

export interface Translator {
  t: TFunction;
  language: Language;
}

interface RideSummary {
  title: string;
  detail: string;
}

export function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns "11" and "min", or a clock time without a unit. */
export function formatCountdown(countdown: RideCountdown, t: TFunction): { value: string; unit: string } {
  if ('timeSec' in countdown) return { value: formatClockTime(countdown.timeSec), unit: '' };
  const value = countdown.remainingMin === 0 ? '<1' : String(countdown.remainingMin);
  return { value, unit: `\u00A0${t('general.units.minuteSymbol')}` };
}

export function formatCountdownText(countdown: RideCountdown | null, t: TFunction): string | undefined {
  if (countdown === null) return undefined;
  const { value, unit } = formatCountdown(countdown, t);
  return value + unit;
}

function getPhaseSummary(display: RideDisplay, { t, language }: Translator): RideSummary {
  const { phase, route, boardingStop, alightingStop, remainingStops } = display;
  const boardingName = getStopName(boardingStop.stop, language);
  const stop = getStopName(alightingStop.stop, language);
  const line = createFormatters(t, language).formatLineName(route);

  switch (phase) {
    case 'waiting':
    case 'changing':
      return {
        title: t(`ride.summary.${phase}`, { stop: boardingName }),
        detail: joinDetails(
          t('ride.summary.departure', { time: formatClockTime(getDepartureDisplay(boardingStop).liveSec) }),
          formatPlatform({ ...boardingStop, mode: route.mode }, t),
        ),
      };
    case 'riding':
      return {
        title: t('ride.summary.riding', { stop }),
        detail: t('ride.remainingStops', { count: remainingStops.length }),
      };
    case 'alighting':
      return { title: t('ride.alighting.title'), detail: stop };
    case 'arrived':
      return { title: t('ride.arrived.title'), detail: stop };
    case 'cancelled':
      return { title: t('ride.cancelled.title', { line }), detail: t('ride.planAgain') };
    case 'boardingSkipped':
      return { title: t('ride.skipped.title', { stop: boardingName }), detail: t('ride.planAgain') };
    case 'alightingSkipped':
      return { title: t('ride.skipped.title', { stop }), detail: t('ride.skipped.action') };
  }
}

function findWarning({ isLost, failingTransfer }: RideDisplay, t: TFunction): string | undefined {
  if (isLost) return t('ride.lost.title');
  return failingTransfer && t(`ride.transfer.${failingTransfer.status}`);
}

/** The ride in two lines. */
export function getRideSummary(display: RideDisplay, translator: Translator): RideSummary {
  const { title, detail } = getPhaseSummary(display, translator);
  return { title, detail: findWarning(display, translator.t) ?? detail };
}
