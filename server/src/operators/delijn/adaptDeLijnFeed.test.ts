import { describe, expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { getStopById } from '../../../test/timetable/inspectTimetable';

describe('the De Lijn timetable', () => {
  it.each([
    ['FFFFFF,822A3A', { color: '#822A3A', textColor: '#FFFFFF' }],
    ['FFCC00,000000', { color: '#FFCC00', textColor: '#000000' }],
  ])('reads the route colours %s as %o', async (feedColors, expectedColors) => {
    const routes = `route_id,route_type,route_color,route_text_color\nR1,3,${feedColors}`;

    const timetable = await importGtfs({ delijn: { 'routes.txt': routes } });

    expect(timetable.routes.getRoute(0)).toMatchObject(expectedColors);
  });

  it('moves a platform suffix into the platform code', async () => {
    const stops = 'stop_id,stop_name,stop_lat,stop_lon\nA,Gent Zuid perron 3,51,4\nB,B,51,4.1';

    const timetable = await importGtfs({ delijn: { 'stops.txt': stops } });

    expect(getStopById(timetable, 'delijn:A')).toMatchObject({ localName: 'Gent Zuid', platformCode: '3' });
  });
});
