import { z } from 'zod';
import { readGlyphs } from '../../basemap/glyphs';
import { MAP_CACHE_CONTROL, type ApiServer } from './endpoint';

const schema = {
  summary: 'A range of 256 map glyphs',
  params: z.object({
    fontstack: z.string().max(200),
    range: z.string().regex(/^\d{1,7}-\d{1,7}$/, 'expected a range such as 0-255'),
  }),
};

export function registerMapFontsEndpoint(server: ApiServer): void {
  server.get('/map/fonts/:fontstack/:range.pbf', { schema }, async ({ params }, reply) => {
    const glyphs = await readGlyphs(params.fontstack, params.range);
    return reply.header('cache-control', MAP_CACHE_CONTROL).type('application/octet-stream').send(glyphs);
  });
}
