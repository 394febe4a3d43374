import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { PORTAL_ORIGIN_WITH_KEY, PORTAL_ORIGIN_WITHOUT_KEY } from '../operators/portal';
import { readConfiguration, REPOSITORY_DIRECTORY } from './configuration';

describe('readConfiguration', () => {
  it('resolves a relative directory from the repository root', () => {
    const { sourceDirectory } = readConfiguration({ SOURCE_DIRECTORY: 'feeds' });

    expect(sourceDirectory).toBe(path.join(REPOSITORY_DIRECTORY, 'feeds'));
  });

  it('uses the portal origin for key holders when a key is set', () => {
    expect(readConfiguration({ PORTAL_API_KEY: 'key' }).portal.baseUrl).toBe(PORTAL_ORIGIN_WITH_KEY);
  });

  it('treats a blank key as unset', () => {
    expect(readConfiguration({ PORTAL_API_KEY: ' ' }).portal).toMatchObject({
      apiKey: undefined,
      baseUrl: PORTAL_ORIGIN_WITHOUT_KEY,
    });
  });

  it('removes the trailing slash of a base URL', () => {
    expect(readConfiguration({ PORTAL_BASE_URL: 'http://127.0.0.1:81/' }).portal.baseUrl).toBe(
      'http://127.0.0.1:81',
    );
  });

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['HOST', 'http://localhost'],
    ['PORTAL_BASE_URL', 'localhost:81'],
    ['PORTAL_BASE_URL', 'http://127.0.0.1/api'],
    ['PORTAL_DAILY_QUOTA', '12.000'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['TRUSTED_PROXIES', 'loopback, nginx'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => readConfiguration({ [name]: value })).toThrow(name);
  });

  it('omits the value of an invalid key from the message', () => {
    expect(() => readConfiguration({ PORTAL_API_KEY: 'secret value' })).toThrow(
      new Error('Invalid configuration. PORTAL_API_KEY: expected printable ASCII without spaces'),
    );
  });
});
