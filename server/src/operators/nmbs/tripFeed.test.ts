import type { transit_realtime } from 'gtfs-realtime-bindings';
import { expect, it } from 'vitest';
import { applyFeedEntities } from '../../../test/realtime/buildQueryContext';
import { TripRelationship } from '../../../test/realtime/encodeFeedMessage';
import { parseTestTime } from '../../../test/testTime';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { getTrip } from '../../trips/getTrip';
import { NMBS_TRIP_FEED } from './tripFeed';

const timetable = buildTimetable(`
  trip  8892007_10  8813003_3  operator=nmbs
  T1    10:00       10:36
  stop  8892007_10  station=S8892007 platform=10 name=Gent-Sint-Pieters
  stop  8892007_11  station=S8892007 platform=11 name=Gent-Sint-Pieters operator=nmbs
  stop  8813003_3   station=S8813003 platform=3
  stop  8895000_1   station=S8895000 platform=1 operator=nmbs`);

function getUpdatedTrain(tripId: string, tripUpdate: transit_realtime.ITripUpdate) {
  return getTrip(applyFeedEntities(NMBS_TRIP_FEED, timetable, [{ tripUpdate }]), tripId);
}

function getUpdatedStopTimes(...stopTimeUpdate: transit_realtime.TripUpdate.IStopTimeUpdate[]) {
  return getUpdatedTrain('nmbs:T1', { trip: { tripId: 'gt:nmbssncb:T1' }, stopTimeUpdate }).stopTimes;
}

it.each([
  ['8892007_10', '10'],
  ['8892007_11', '11'],
  ['8892007_12', '12'],
  ['8892007', '10'],
  ['S8892007', '10'],
  ['8892007_TE BEPAL', '10'],
])('matches stop %s on its station and shows platform %s', (stopId, platformCode) => {
  const stopTimes = getUpdatedStopTimes({ stopId: `gs:nmbssncb:${stopId}`, departure: { delay: 60 } });

  expect(stopTimes[0]).toMatchObject({ departureDelaySec: 60, platformCode, scheduledPlatformCode: '10' });
});

it('changes the platform of an update that also has a sequence', () => {
  const stopTimes = getUpdatedStopTimes({ stopSequence: 1, stopId: 'gs:nmbssncb:8892007_11' });

  expect(stopTimes[0].platformCode).toBe('11');
});

it('matches on the station when an added stop has shifted the sequences', () => {
  const stopTimes = getUpdatedStopTimes(
    { stopSequence: 2, stopId: 'gs:nmbssncb:8895000_1', departure: { time: parseTestTime('10:15') } },
    { stopSequence: 3, stopId: 'gs:nmbssncb:8813003_3', arrival: { delay: 120 } },
  );

  expect(stopTimes.slice(1)).toMatchObject([
    { stopId: 'nmbs:8895000_1', arrivalDelaySec: 0 },
    { stopId: 'nmbs:8813003_3', arrivalDelaySec: 120 },
  ]);
});

it('does not apply an unknown added stop to the scheduled stop that has its sequence', () => {
  const stopTimes = getUpdatedStopTimes({
    stopSequence: 2,
    stopId: 'gs:nmbssncb:8700000_9',
    departure: { time: parseTestTime('10:15') },
  });

  expect(stopTimes[1]).toMatchObject({ platformCode: '3', status: 'scheduled' });
});

it('adds a stop whose platform is unknown without naming one', () => {
  const stopTimes = getUpdatedStopTimes({
    stopId: 'gs:nmbssncb:8895000',
    departure: { time: parseTestTime('10:15') },
  });

  expect(stopTimes.map(({ platformCode }) => platformCode)).toEqual(['10', null, '3']);
});

it('marks no platform change at an added stop', () => {
  const stopTimes = getUpdatedStopTimes({
    stopId: 'gs:nmbssncb:8895000_7',
    departure: { time: parseTestTime('10:15') },
  });

  expect(stopTimes[1]).toMatchObject({ platformCode: '7', scheduledPlatformCode: '7' });
});

it('gives an added train the local name of its destination, not the French one', () => {
  const { trip } = getUpdatedTrain('nmbs:Extra', {
    trip: { tripId: 'gt:nmbssncb:Extra', scheduleRelationship: TripRelationship.ADDED },
    tripProperties: { tripHeadsign: 'Gand-Saint-Pierre' },
    stopTimeUpdate: [
      { stopId: 'gs:nmbssncb:8813003_3', departure: { time: parseTestTime('11:00') } },
      { stopId: 'gs:nmbssncb:8892007_11', arrival: { time: parseTestTime('11:36') } },
    ],
  });

  expect(trip.headsign).toBe('Gent-Sint-Pieters');
});
