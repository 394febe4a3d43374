import { z } from 'zod';

export const LANGUAGES = ['nl', 'fr', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const TRANSIT_MODES = ['rail', 'metro', 'tram', 'bus'] as const;
export const transitModeSchema = z.enum(TRANSIT_MODES);
export type TransitMode = z.infer<typeof transitModeSchema>;

export const isoTimeSchema = z.iso.datetime({ offset: true });
export const serviceDateSchema = z.iso.date();
export const epochSecSchema = z.number().describe('Seconds since 1970-01-01T00:00:00Z');
export const encodedPolylineSchema = z.string().describe('Encoded polyline with 5 decimals');

export const stopSequenceSchema = z
  .number()
  .describe('GTFS stop_sequence. An unscheduled stop has a fraction between its neighbours.');

export const coordinateSchema = z.object({ lat: z.number(), lon: z.number() });
export type Coordinate = z.infer<typeof coordinateSchema>;

export const headsignsSchema = z.object({
  headsign: z.string(),
  headsignNl: z.string().nullable(),
  headsignFr: z.string().nullable(),
});
export type Headsigns = z.infer<typeof headsignsSchema>;

export const stopTimeStatusSchema = z.enum(['scheduled', 'live', 'cancelled', 'skipped']);
export type StopTimeStatus = z.infer<typeof stopTimeStatusSchema>;

export const wheelchairAccessSchema = z.boolean().nullable().describe('null when the feed does not state it');
