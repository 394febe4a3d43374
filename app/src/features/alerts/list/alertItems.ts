import type { Alert } from '@transit/core';
import { isPlanned } from '../display/alertPeriod';

/** In the order of `/alerts`, so that a further page adds cards only at the end. */
const SECTIONS = ['operatorWide', 'current', 'planned'] as const;
type Section = (typeof SECTIONS)[number];

export interface AlertItem {
  alert: Alert;
  /** Set on the first item of each section. */
  startedSection: Section | undefined;
}

function getSection(alert: Alert, nowSec: number): Section {
  if (alert.isOperatorWide) return 'operatorWide';
  return isPlanned(alert, nowSec) ? 'planned' : 'current';
}

export function buildAlertItems(alerts: readonly Alert[], nowSec: number): AlertItem[] {
  return SECTIONS.flatMap((section) =>
    alerts
      .filter((alert) => getSection(alert, nowSec) === section)
      .map((alert, index) => ({ alert, startedSection: index === 0 ? section : undefined })),
  );
}
