import { operatorsResponseSchema } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { parseTestTime } from '../../../test/testTime';
import { buildTestSnapshot } from '../../../test/timetable/buildTestSnapshot';

describe('/operators', () => {
  it("gives the snapshot's version and import time", async () => {
    const timetable = 'trip A B \n T1 10:00 10:10';
    const snapshot = {
      ...buildTestSnapshot(timetable),
      version: 'v2',
      importedAtSec: parseTestTime('04:30'),
    };
    const server = await createTestServer({ timetable, services: { snapshot } });

    expect(await server.getJson(operatorsResponseSchema, '/operators')).toMatchObject({
      snapshotVersion: 'v2',
      importedAt: '2026-03-24T04:30:00+01:00',
    });
  });
});
