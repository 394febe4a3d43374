import type { Alert } from '@transit/core';
import type { RouteIndex, StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';

interface AlertReferences {
  stopIndexes: StopIndex[];
  routeIndexes: RouteIndex[];
}

/** Returns what a response with these alerts must include in its `stops` and `routes`. */
export function getAlertReferences({ stops, routes }: Timetable, alerts: readonly Alert[]): AlertReferences {
  return {
    stopIndexes: alerts.flatMap((alert) => alert.stopIds).flatMap((stopId) => stops.findIndex(stopId) ?? []),
    routeIndexes: alerts
      .flatMap((alert) => alert.routeIds)
      .flatMap((routeId) => routes.findIndex(routeId) ?? []),
  };
}
