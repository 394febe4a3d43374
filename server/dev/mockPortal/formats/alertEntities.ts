import { DAY_SEC } from '@transit/core';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { Timetable } from '../../../src/timetable/timetable';
import type { TripInstance } from '../../../src/timetable/tripTable';
import { getAlertText, STRIKE_TEXT, type AlertText } from '../simulation/alertTexts';
import { getDayRange, simulateAlerts, type SimulatedAlert } from '../simulation/simulateAlerts';
import { findCancelledTrips } from '../simulation/simulateTrips';
import type { Simulation } from '../simulation/simulation';
import { buildTripDescriptor, formatLocalId, formatPortalId } from './feedIds';
import { buildTranslatedString } from './translatedString';

type FeedEntity = transit_realtime.IFeedEntity;

const { Effect } = bindings.transit_realtime.Alert;
const { CANCELED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;

const FIRST_NMBS_MESSAGE_ID = 100_000;
const STRIKE_DAY_OFFSET = 6;

function buildTextFields({ effect, header, description }: AlertText): transit_realtime.IAlert {
  return {
    effect: Effect[effect],
    headerText: buildTranslatedString(header),
    descriptionText: buildTranslatedString(description),
  };
}

/** A detour concerns its whole route; other alerts concern the route at their stops. */
function buildScopeFields({ stops }: Timetable, alert: SimulatedAlert): transit_realtime.IAlert {
  const routeId = formatPortalId(alert.route.id, 'route');
  const stopEntities = alert.stopIndexes.map((stopIndex) => ({
    routeId,
    stopId: formatPortalId(stops.getId(stopIndex), 'stop'),
  }));
  return {
    activePeriod: alert.activePeriods,
    informedEntity: alert.kind === 'detour' ? [{ routeId }, ...stopEntities] : stopEntities,
  };
}

/** Only the header names stations, and the entity id differs on each fetch. */
export function buildNmbsAlertEntities(simulation: Simulation, nowSec: number): FeedEntity[] {
  return simulateAlerts(simulation, 'nmbs', nowSec).map((alert) => {
    const messageId = FIRST_NMBS_MESSAGE_ID + alert.serialNumber;
    return {
      id: `rs:nmbssncb:${(nowSec * 1000 + alert.serialNumber).toString(16)}`,
      alert: {
        ...buildTextFields(getAlertText(simulation.timetable, alert)),
        informedEntity: [{ agencyId: 'nmbssncb' }],
        url: buildTranslatedString({ fr: `http://nmbs.example/help.exe/fr?messageID=${messageId}&` }),
      },
    };
  });
}

/** Dutch only, with HTML in the description. */
export function buildDeLijnAlertEntities(simulation: Simulation, nowSec: number): FeedEntity[] {
  return simulateAlerts(simulation, 'delijn', nowSec).map((alert) => {
    const { effect, header, description } = getAlertText(simulation.timetable, alert);
    return {
      id: `rs:delijn:${alert.serialNumber}`,
      alert: {
        ...buildScopeFields(simulation.timetable, alert),
        effect: Effect[effect],
        headerText: buildTranslatedString({ nl: header.nl }),
        descriptionText: buildTranslatedString({ nl: `<p>${description.nl}</p>` }),
      },
    };
  });
}

function buildTecCancellationEntity(timetable: Timetable, instance: TripInstance): FeedEntity {
  const { tripIndex, serviceDay } = instance;
  const route = timetable.patterns.getRoute(timetable.trips.getPatternIndex(tripIndex));
  const trip = {
    ...buildTripDescriptor(timetable, instance, formatPortalId),
    routeId: formatLocalId(route.id),
    scheduleRelationship: CANCELED,
  };
  return {
    id: `rs:tec:${serviceDay.serviceDate}-${tripIndex}`,
    alert: {
      ...buildTextFields({
        effect: 'NO_SERVICE',
        header: { fr: 'Annulations', nl: 'Annuleringen', en: 'Cancellations' },
        description: {
          fr: `Perturbation : Annulation voyage ${tripIndex} - ligne ${route.shortName}`,
          nl: `Ontregeling : Annulering reis ${tripIndex} - lijn ${route.shortName}`,
          en: `Disruption : Cancellation trip ${tripIndex} - line ${route.shortName}`,
        },
      }),
      activePeriod: [{ start: serviceDay.startSec, end: serviceDay.startSec + DAY_SEC - 1 }],
      informedEntity: [{ agencyId: 'tec', routeId: formatPortalId(route.id, 'route'), trip }],
    },
  };
}

/** Besides works there is an announced strike, and an alert for each cancelled trip. */
export function buildTecAlertEntities(simulation: Simulation, nowSec: number): FeedEntity[] {
  const { timetable } = simulation;
  const strikeAlert = {
    ...buildTextFields(STRIKE_TEXT),
    activePeriod: [getDayRange(nowSec, STRIKE_DAY_OFFSET, STRIKE_DAY_OFFSET)],
    informedEntity: [{ agencyId: 'tec' }],
  };
  return [
    { id: 'rs:tec:strike', alert: strikeAlert },
    ...simulateAlerts(simulation, 'tec', nowSec).map((alert) => ({
      id: `rs:tec:${alert.serialNumber}`,
      alert: {
        ...buildScopeFields(timetable, alert),
        ...buildTextFields(getAlertText(timetable, alert)),
      },
    })),
    ...findCancelledTrips(simulation, 'tec', nowSec).map((instance) =>
      buildTecCancellationEntity(timetable, instance),
    ),
  ];
}
