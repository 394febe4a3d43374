import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';

const CLIENT_ADDRESS = '192.0.2.77';
const PRIVATE_VALUES = /192\.0\.2\.77|delijn:|Wetstraat|50\.847|4195/;

const REQUEST_URLS = [
  '/stops/delijn:A/departures',
  '/stops/delijn:unknown',
  '/stops/delijn:%E0%A4',
  '/places?q=Wetstraat',
  '/plan?from=50.847,4.352&to=Wetstraat',
  '/map/tiles/13/4195/2747.pbf',
  '/Wetstraat',
];

describe.each(REQUEST_URLS)('the request %s', (url) => {
  it('is not logged', async () => {
    const server = await createTestServer();

    await server.inject({ url, remoteAddress: CLIENT_ADDRESS });

    expect(server.logLines).toEqual([]);
  });

  it('leaves none of its values in a metric label', async () => {
    const server = await createTestServer();
    await server.inject({ url, remoteAddress: CLIENT_ADDRESS });

    const { body } = await server.inject('/metrics');

    expect(String(body.match(/{.*}/g))).not.toMatch(PRIVATE_VALUES);
  });
});

describe('an unexpected error', () => {
  const plannerError = new TypeError('No transfer at delijn:A\nfrom 50.847');
  const request = { url: '/plan?from=50.847,4.352&to=delijn:B', remoteAddress: CLIENT_ADDRESS };

  it('is logged with its route and stack', async () => {
    const server = await createTestServer({ plannerError });

    await server.inject(request);

    expect(JSON.parse(server.logLines[0])).toMatchObject({
      route: '/plan',
      errorName: 'TypeError',
      stack: expect.stringContaining('privacy.test.ts'),
    });
  });

  it('is logged without the values of the request or of its message', async () => {
    const server = await createTestServer({ plannerError });

    await server.inject(request);

    expect(server.logLines[0]).not.toMatch(PRIVATE_VALUES);
  });

  it('is not disclosed to the client', async () => {
    const server = await createTestServer({ plannerError });

    const response = await server.inject(request);

    expect(response.json()).toEqual({ error: { code: 'internal_error', message: 'Internal server error' } });
  });
});
