import type { ActivePeriod, AlertEffect, TranslatedText } from '@transit/core';

/** Limits an informed entity to some of its trips. */
export interface TripFilter {
  /** null: a trip that could not be identified, so none. The id of a trip in `frequencies.txt` selects all its runs. */
  tripId?: string | null;
  /** Applies with `tripId`. Absent: every service date. */
  serviceDate?: string;
  directionId?: number;
}

/** A route, a stop, or with both ids that route at that stop only. The ids are public ids. */
export interface InformedEntity {
  routeId?: string;
  stopId?: string;
  tripFilter?: TripFilter;
  /** The selector names the route's type or agency, such as all trains, and not the route itself. */
  isImplicit?: boolean;
}

/** Selects nothing. It keeps an alert whose selector has no match in the timetable from being operator-wide. */
export const UNMATCHED_ENTITY: InformedEntity = {};

/** What an alert adapter produces, whatever the wire format. */
export interface FeedAlert {
  /** A public id that is stable from poll to poll. */
  id: string;
  /** Empty for an alert on all routes of the operator. */
  informedEntities: InformedEntity[];
  header: TranslatedText;
  description: TranslatedText;
  effect: AlertEffect;
  /** Empty for an alert that is active while its feed lists it. */
  activePeriods: ActivePeriod[];
}

/** Tests that the alert concerns all routes of its operator, or all those of a route type or agency. */
export function isOperatorWideAlert({ informedEntities }: FeedAlert): boolean {
  return informedEntities.length === 0 || informedEntities.some(({ isImplicit }) => isImplicit);
}
