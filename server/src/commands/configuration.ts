import { availableParallelism } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { PORTAL_ORIGIN_WITH_KEY, PORTAL_ORIGIN_WITHOUT_KEY } from '../operators/portal';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

const directorySchema = z.string().transform((directory) => path.resolve(REPOSITORY_DIRECTORY, directory));
const urlSchema = z.url({ protocol: /^https?$/, error: 'expected an http or https URL' });
const baseUrlSchema = urlSchema.transform((url) => url.replace(/\/+$/, ''));
const integerSchema = z.coerce.number('expected an integer').int('expected an integer');
const apiKeySchema = z.string().regex(/^[!-~]+$/, 'expected printable ASCII without spaces');

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyListSchema = z
  .string()
  .refine(
    (list) => list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
    'expected IP addresses, CIDR ranges, loopback, linklocal or uniquelocal, separated by commas',
  );

const environmentSchema = z.object({
  SOURCE_DIRECTORY: directorySchema.prefault('data/sources'),
  SNAPSHOT_DIRECTORY: directorySchema.prefault('data/snapshots'),
  HOST: z.union([z.hostname(), z.ipv6()], 'expected a host name or IP address').default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(3000),
  PORTAL_BASE_URL: baseUrlSchema
    .refine((url) => !url.endsWith('/api'), 'expected the origin, without /api')
    .optional(),
  PORTAL_API_KEY: apiKeySchema.optional(),
  PORTAL_DAILY_QUOTA: integerSchema.min(100).default(12_000),
  DELIJN_BASE_URL: baseUrlSchema.default('https://api.delijn.be'),
  DELIJN_API_KEY: apiKeySchema.optional(),
  STREETS_URL: urlSchema.default('https://download.geofabrik.de/europe/belgium-latest.osm.pbf'),
  ADDRESSES_BASE_URL: baseUrlSchema.default('https://opendata.bosa.be/download/best'),
  RAIL_STATIONS_URL: urlSchema.default(
    'https://raw.githubusercontent.com/iRail/stations/master/stations.csv',
  ),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(6000),
  TRUSTED_PROXIES: proxyListSchema.default('loopback'),
  PLANNER_WORKER_COUNT: integerSchema.min(1).max(64).default(Math.min(2, availableParallelism())),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Configuration {
  sourceDirectory: string;
  snapshotDirectory: string;
  host: string;
  port: number;
  portal: { baseUrl: string; apiKey: string | undefined; dailyQuota: number };
  delijn: { baseUrl: string; apiKey: string | undefined };
  streetsUrl: string;
  addressesBaseUrl: string;
  railStationsUrl: string;
  rateLimitPerMinute: number;
  trustedProxies: string;
  plannerWorkerCount: number;
  logLevel: string;
}

/** Throws an error that names each invalid variable. A blank variable counts as unset. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: variables, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const reasons = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${reasons.join('; ')}`);
  }

  const defaultPortalOrigin = variables.PORTAL_API_KEY ? PORTAL_ORIGIN_WITH_KEY : PORTAL_ORIGIN_WITHOUT_KEY;
  return {
    sourceDirectory: variables.SOURCE_DIRECTORY,
    snapshotDirectory: variables.SNAPSHOT_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    portal: {
      baseUrl: variables.PORTAL_BASE_URL ?? defaultPortalOrigin,
      apiKey: variables.PORTAL_API_KEY,
      dailyQuota: variables.PORTAL_DAILY_QUOTA,
    },
    delijn: { baseUrl: variables.DELIJN_BASE_URL, apiKey: variables.DELIJN_API_KEY },
    streetsUrl: variables.STREETS_URL,
    addressesBaseUrl: variables.ADDRESSES_BASE_URL,
    railStationsUrl: variables.RAIL_STATIONS_URL,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
    plannerWorkerCount: variables.PLANNER_WORKER_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}
