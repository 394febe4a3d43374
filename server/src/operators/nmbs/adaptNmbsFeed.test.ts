import { getStopName, LANGUAGES } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { importGtfs, parseRailStations } from '../../../test/import/importInMemory';
import { inspectTrip, getStopGroup, getStopById } from '../../../test/timetable/inspectTimetable';

const nmbs = {
  'stops.txt': `
    stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code
    gs:nmbssncb:S8892007,Gand-Saint-Pierre,51.036,3.711,1,,
    gs:nmbssncb:8892007,Gand-Saint-Pierre,51.036,3.711,0,gs:nmbssncb:S8892007,
    gs:nmbssncb:8892007_8,Gand-Saint-Pierre,51.036,3.711,0,gs:nmbssncb:S8892007,8
    gs:nmbssncb:8892007_9,Gand-Saint-Pierre,51.036,3.711,0,gs:nmbssncb:S8892007,9
    nmbssncb:s-bruxellesmidi,Bruxelles-Midi,50.836,4.337,1,,
    gs:nmbssncb:8814001,Bruxelles-Midi,50.836,4.337,0,nmbssncb:s-bruxellesmidi,`,
  'routes.txt': `
    route_id,route_short_name,route_long_name,route_type
    R1,IC,Gand-Saint-Pierre -- Bruxelles-Midi,2`,
  'trips.txt': `
    trip_id,route_id,service_id,trip_headsign
    T1,R1,S1,Bruxelles-Midi`,
  'stop_times.txt': `
    trip_id,stop_id,stop_sequence,arrival_time,departure_time
    T1,gs:nmbssncb:8892007_8,1,08:04:00,08:04:00
    T1,gs:nmbssncb:8814001,2,08:33:00,08:33:00`,
  'transfers.txt': `
    from_stop_id,to_stop_id,transfer_type,min_transfer_time
    gs:nmbssncb:8892007,gs:nmbssncb:8892007,2,300`,
};
const railStations = await parseRailStations(
  '008892007,Gent-Sint-Pieters,Gand-Saint-Pierre,,Ghent-Sint-Pieters',
  '008814001,Brussel-Zuid/Bruxelles-Midi,Bruxelles-Midi,Brussel-Zuid',
);
const timetable = await importGtfs({ nmbs }, { railStations });

describe('the NMBS timetable', () => {
  it.each(LANGUAGES)('names a Flemish station in Dutch for a rider who reads %s', (language) => {
    expect(getStopName(getStopById(timetable, 'nmbs:S8892007'), language)).toBe('Gent-Sint-Pieters');
  });

  it("has a station's translations as aliases", () => {
    expect(getStopById(timetable, 'nmbs:S8892007').aliases).toEqual([
      { language: 'fr', name: 'Gand-Saint-Pierre' },
      { language: 'en', name: 'Ghent-Sint-Pieters' },
    ]);
  });

  it("names a station without a code after its platform's code", () => {
    expect(getStopGroup(timetable, 'nmbs:8814001').nameNl).toBe('Brussel-Zuid');
  });

  it('has a bilingual headsign for a train to Brussels', () => {
    expect(inspectTrip(timetable, 'nmbs:T1')).toMatchObject({
      headsign: 'Bruxelles-Midi / Brussel-Zuid',
      headsignNl: 'Brussel-Zuid',
      headsignFr: 'Bruxelles-Midi',
    });
  });

  it("has local names in a route's long name", () => {
    expect(timetable.routes.getRoute(0).longName).toBe('Gent-Sint-Pieters - Bruxelles-Midi / Brussel-Zuid');
  });

  it("applies a station's transfer time between its platforms", () => {
    const fromStopIndex = timetable.stops.getIndex('nmbs:8892007_8');
    const toStopIndex = timetable.stops.getIndex('nmbs:8892007_9');

    expect(timetable.findMinTransferSec(fromStopIndex, toStopIndex)).toBe(300);
  });

  it("keeps the feed's names without the station list", async () => {
    expect(getStopById(await importGtfs({ nmbs }), 'nmbs:S8892007').localName).toBe('Gand-Saint-Pierre');
  });
});

describe('the transfer time of an NMBS station', () => {
  it.each([
    ['8800003', 60],
    ['8800004', 300],
  ])('is for station %s %i s when most stations have 300 s', async (stationCode, expectedSec) => {
    const stationCodes = ['8800000', '8800001', '8800002', '8800003', '8800004'];
    const stopRows = stationCodes.map((code) => `S${code},${code},51,4,1,\n${code},${code},51,4,0,S${code}`);
    const stationsTimetable = await importGtfs({
      nmbs: {
        'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
          A,A,50,4,0,
          B,B,50,5,0,
          ${stopRows.join('\n')}`,
        'transfers.txt': `
          from_stop_id,to_stop_id,transfer_type,min_transfer_time
          8800000,8800000,2,300
          8800001,8800001,2,300
          8800002,8800002,2,300
          8800003,8800003,2,60`,
      },
    });

    const stopIndex = stationsTimetable.stops.getIndex(`nmbs:${stationCode}`);

    expect(stationsTimetable.findMinTransferSec(stopIndex, stopIndex)).toBe(expectedSec);
  });

  it.each(['????????', 'TE BEPAL', 'A DETERM', 'VARIA', 'DSP 485', '508'])(
    'discards platform_code "%s"',
    async (platformCode) => {
      const stops = `
        stop_id,stop_name,stop_lat,stop_lon,platform_code
        A,A,51,4.0,${platformCode}
        B,B,51,4.1,`;

      const timetable = await importGtfs({ nmbs: { 'stops.txt': stops } });

      expect(getStopById(timetable, 'nmbs:A').platformCode).toBeNull();
    },
  );
});
