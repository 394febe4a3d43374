import { describe, expect, it } from 'vitest';
import { parseGtfs } from '../../test/import/importInMemory';
import { formatImportReport, summarizeFeed } from './importReport';

describe('formatImportReport', () => {
  it('names an omitted route', async () => {
    const parsedFeed = await parseGtfs({
      'routes.txt': `
        route_id,route_short_name,route_type
        R1,1,3
        R2,V1,4`,
    });

    const text = formatImportReport({
      snapshotPath: 'snapshots/1',
      isNewSnapshot: true,
      operators: [summarizeFeed('delijn', parsedFeed)],
      rejections: [],
      degradations: [],
    });

    expect(text).toContain('route "V1" is omitted');
  });
});
