import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { OverloadError } from '../timetable/queryErrors';

describe('the server', () => {
  it('names the limit on the search text', async () => {
    const server = await createTestServer();

    const response = await server.inject(`/places?q=${'a'.repeat(201)}`);

    expect(response.json().error.message).toMatch(/^q: .*200/);
  });

  it('names the limit on the bounding box', async () => {
    const server = await createTestServer();

    const response = await server.inject('/stops?bbox=-100,0,100,60');

    expect(response.json().error.message).toBe('bbox: exceeds the limit of 60 degrees per side');
  });

  it('answers 429 with Retry-After beyond the rate limit', async () => {
    const server = await createTestServer({ rateLimitPerMinute: 1 });
    await server.inject('/operators');

    const response = await server.inject('/stops/delijn:A');

    expect(response).toMatchObject({ statusCode: 429, headers: { 'retry-after': expect.anything() } });
  });

  it('names the rate limit', async () => {
    const server = await createTestServer({ rateLimitPerMinute: 1 });
    await server.inject('/operators');

    const response = await server.inject('/operators');

    expect(response.json().error).toEqual({
      code: 'rate_limited',
      message: 'The limit of 1 requests per minute is exceeded',
    });
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    const server = await createTestServer({ rateLimitPerMinute: 1 });
    await server.inject({ url: '/operators', headers: { 'x-forwarded-for': '192.0.2.1' } });

    const response = await server.inject({ url: '/operators', headers: { 'x-forwarded-for': '192.0.2.2' } });

    expect(response.statusCode).toBe(200);
  });

  it('ignores X-Forwarded-For from a client that is not a trusted proxy', async () => {
    const server = await createTestServer({ rateLimitPerMinute: 1 });
    const request = { url: '/operators', remoteAddress: '192.0.2.9' };
    await server.inject({ ...request, headers: { 'x-forwarded-for': '192.0.2.1' } });

    const response = await server.inject({ ...request, headers: { 'x-forwarded-for': '192.0.2.2' } });

    expect(response.statusCode).toBe(429);
  });

  it('answers 503 with Retry-After when the planner is overloaded', async () => {
    const server = await createTestServer({ plannerError: new OverloadError('The planner queue is full') });

    const response = await server.inject('/plan?from=delijn:A&to=delijn:B');

    expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '2' } });
  });
});
