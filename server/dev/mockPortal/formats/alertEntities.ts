import { DAY_SEC } from '@transit/core';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { Timetable } from '../../../src/timetable/timetable';
import type { TripInstance } from '../../../src/timetable/tripTable';
import { getDisruptionText, STRIKE_TEXT, type DisruptionText } from '../simulation/disruptionTexts';
import {
  getDayRange,
  simulateDisruptions,
  type SimulatedDisruption,
} from '../simulation/simulateDisruptions';
import { findCancelledTrips } from '../simulation/simulateTrips';
import type { Simulation } from '../simulation/simulation';
import { buildTripDescriptor, formatLocalId, formatPortalId } from './feedIds';
import { buildTranslatedString } from './translatedString';

type FeedEntity = transit_realtime.IFeedEntity;

const { Effect } = bindings.transit_realtime.Alert;
const { CANCELED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;

const FIRST_NMBS_MESSAGE_ID = 100_000;
const STRIKE_DAY_OFFSET = 6;

function buildTextFields({ effect, header, description }: DisruptionText): transit_realtime.IAlert {
  return {
    effect: Effect[effect],
    headerText: buildTranslatedString(header),
    descriptionText: buildTranslatedString(description),
  };
}

/** A detour concerns its whole route; other disruptions concern the route at their stops. */
function buildScopeFields({ stops }: Timetable, disruption: SimulatedDisruption): transit_realtime.IAlert {
  const routeId = formatPortalId(disruption.route.id, 'route');
  const stopEntities = disruption.stopIndexes.map((stopIndex) => ({
    routeId,
    stopId: formatPortalId(stops.getId(stopIndex), 'stop'),
  }));
  return {
    activePeriod: disruption.activePeriods,
    informedEntity: disruption.kind === 'detour' ? [{ routeId }, ...stopEntities] : stopEntities,
  };
}

/** Only the header names stations, and the entity id differs on each fetch. */
export function buildNmbsAlertEntities(simulation: Simulation, nowSec: number): FeedEntity[] {
  return simulateDisruptions(simulation, 'nmbs', nowSec).map((disruption) => {
    const messageId = FIRST_NMBS_MESSAGE_ID + disruption.serialNumber;
    return {
      id: `rs:nmbssncb:${(nowSec * 1000 + disruption.serialNumber).toString(16)}`,
      alert: {
        ...buildTextFields(getDisruptionText(simulation.timetable, disruption)),
        informedEntity: [{ agencyId: 'nmbssncb' }],
        url: buildTranslatedString({ fr: `http://nmbs.example/help.exe/fr?messageID=${messageId}&` }),
      },
    };
  });
}

/** Dutch only, with HTML in the description. */
export function buildDeLijnAlertEntities(simulation: Simulation, nowSec: number): FeedEntity[] {
  return simulateDisruptions(simulation, 'delijn', nowSec).map((disruption) => {
    const { effect, header, description } = getDisruptionText(simulation.timetable, disruption);
    return {
      id: `rs:delijn:${disruption.serialNumber}`,
      alert: {
        ...buildScopeFields(simulation.timetable, disruption),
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
    ...simulateDisruptions(simulation, 'tec', nowSec).map((disruption) => ({
      id: `rs:tec:${disruption.serialNumber}`,
      alert: {
        ...buildScopeFields(timetable, disruption),
        ...buildTextFields(getDisruptionText(timetable, disruption)),
      },
    })),
    ...findCancelledTrips(simulation, 'tec', nowSec).map((instance) =>
      buildTecCancellationEntity(timetable, instance),
    ),
  ];
}
