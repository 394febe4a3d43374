import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';

describe('errors', () => {
  it.each([
    ['/stops', 'bbox'],
    ['/stops?bbox=4,50,5', 'bbox'],
    ['/stops?bbox=5,50,4,51', 'bbox'],
    ['/vehicles?bbox=4,50,5,51&modes=ferry', 'modes'],
    ['/stops/delijn:A/departures?time=tomorrow', 'time'],
    ['/stops/delijn:A/departures?limit=0', 'limit'],
    ['/trips/delijn:T1?serviceDate=20260324', 'serviceDate'],
    ['/plan?from=Gent&to=delijn:B', 'from'],
    ['/plan?from=delijn:A&to=95,4', 'to'],
    ['/plan?from=delijn:A&to=delijn:B&arriveBy=perhaps', 'arriveBy'],
    ['/plan?from=delijn:A&to=delijn:B&cursor=abc', 'cursor'],
    ['/itinerary?id=abc', 'id'],
    ['/places?q=a&q=b', 'q'],
    ['/map/tiles/2/4/0.pbf', 'x'],
  ])('answers %s with a 400 that names %s', async (url, parameterName) => {
    const server = await createTestServer();

    const response = await server.inject(url);

    expect(response.statusCode).toBe(400);
    expect(response.json().error.message).toMatch(new RegExp(`^${parameterName}: `));
  });

  it.each(['/stops/tec:X', '/stops/tec:X/departures', '/trips/tec:X', '/plan?from=delijn:A&to=tec:X'])(
    'answers %s with a 404 that names the id',
    async (url) => {
      const server = await createTestServer();

      const response = await server.inject(url);

      expect(response.statusCode).toBe(404);
      expect(response.json().error.message).toContain('tec:X');
    },
  );

  it.each([
    ['/timetables', 'unknown_endpoint'],
    ['/stops/%E0%A4', 'bad_request'],
  ])('answers %s in the error format', async (url, expectedCode) => {
    const server = await createTestServer();

    const response = await server.inject(url);

    expect(response.json()).toEqual({ error: { code: expectedCode, message: expect.any(String) } });
  });
});

describe('transport', () => {
  it('compresses a response', async () => {
    const server = await createTestServer();

    const response = await server.inject({ url: '/operators', headers: { 'accept-encoding': 'br, gzip' } });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toHaveProperty('operators');
  });

  it('answers 304 to the ETag of a static response', async () => {
    const server = await createTestServer();
    const url = '/stops?bbox=3,50,5,51';
    const { headers } = await server.inject(url);

    const response = await server.inject({ url, headers: { 'if-none-match': headers.etag } });

    expect(response.statusCode).toBe(304);
  });

  it('accepts a long, percent-encoded id', async () => {
    const tripId = `${'7'.repeat(150)}*+/:a`;
    const server = await createTestServer({ timetable: `trip A B\n${tripId} 10:00 10:10` });

    const { trip } = await server.getTrip(`delijn:${tripId}`);

    expect(trip.id).toBe(`delijn:${tripId}`);
  });
});
