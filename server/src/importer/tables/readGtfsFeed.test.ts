import { describe, expect, it } from 'vitest';
import { createGtfsFiles } from '../../../test/import/gtfsFiles';
import { importGtfs, parseGtfs, parseGtfsFiles } from '../../../test/import/importInMemory';

function editLines(editFields: (fields: string[]) => string[]) {
  return (text: string) => text.replace(/.+/g, (line) => editFields(line.split(',')).join(','));
}

function parseEditedFiles(editFile: (name: string, text: string) => [string, string]) {
  return parseGtfsFiles(
    Object.fromEntries(Object.entries(createGtfsFiles()).map(([name, text]) => editFile(name, text))),
  );
}

describe('readGtfsFeed', () => {
  it.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line ends', (text) => text.replaceAll('\n', '\r')],
    ['no final line end', (text) => text.trimEnd()],
    ['blank lines', (text) => `\n${text.replaceAll('\n', '\n\n')}`],
    ['a row of empty fields', (text) => `${text},,\n`],
    ['a header in capitals', (text) => text.replace(/.+/, (header) => header.toUpperCase())],
    ['quoted fields', editLines((fields) => fields.map((field) => `"${field}"`))],
    ['padded fields', editLines((fields) => fields.map((field) => ` ${field} `))],
    ['padding around and inside quotes', editLines((fields) => fields.map((field) => ` " ${field} " `))],
    ['another column order', editLines((fields) => fields.toReversed())],
    ['an unknown column', editLines((fields) => [...fields, 'extra'])],
    ['trailing commas', editLines((fields) => [...fields, '', ''])],
  ])('reads the same feed from tables with %s', async (_, editText) => {
    expect(await parseEditedFiles((name, text) => [name, editText(text)])).toEqual(await parseGtfs());
  });

  it('reads the same feed from a directory inside the archive', async () => {
    expect(await parseEditedFiles((name, text) => [`export/${name}`, text])).toEqual(await parseGtfs());
  });

  it('refuses an archive with two versions of a table', async () => {
    await expect(parseGtfs({ 'old/stops.txt': 'stop_id' })).rejects.toThrow(
      'stops.txt occurs more than once',
    );
  });

  it.each([
    ['stop_times.txt', 'stop_times.txt is missing'],
    ['calendar_dates.txt', 'calendar.txt or calendar_dates.txt is missing'],
  ])('refuses an archive without %s', async (fileName, expectedMessage) => {
    await expect(parseGtfs({ [fileName]: null })).rejects.toThrow(expectedMessage);
  });

  it('refuses an archive without a valid trip and names the first bad row', async () => {
    const routes = `
      route_id,route_type
      R1,bus`;

    await expect(parseGtfs({ 'routes.txt': routes })).rejects.toThrow(
      'no valid trip runs on any date; routes.txt line 2: route_type "bus" is not an integer',
    );
  });
});

describe('feed_info.txt', () => {
  it.each([
    ['2026-03-20', '2026-03-20'],
    ['2_8', '2025-12-14'],
  ])('with feed_version %s dates the data set %s', async (version, expectedDate) => {
    const timetable = await importGtfs({
      nmbs: { 'feed_info.txt': `feed_start_date,feed_version\n20251214,${version}` },
    });

    expect(timetable.datasets[0].datasetDate).toBe(expectedDate);
  });
});

describe('agency.txt', () => {
  it('is reported when its time zone is not Belgian', async () => {
    const { problems } = await parseGtfs({ 'agency.txt': 'agency_timezone\nUTC' });

    expect(problems.examples).toEqual([
      'agency.txt line 2: agency_timezone "UTC" is not Europe/Brussels; times are read as Belgian time',
    ]);
  });
});
