import type { TranslatedText } from '@transit/core';
import { z } from 'zod';
import { groupBy } from '../../../arrays/groupBy';
import { hashAlertContent, resolveDuplicateIds } from '../../../realtime/alertDecoding/alertIds';
import { restrictUnlocatedAlert } from '../../../realtime/alertDecoding/alertScope';
import { convertToPlainText, mapTranslations } from '../../../realtime/alertDecoding/alertText';
import type { FeedAlert, InformedEntity } from '../../../realtime/alerts/feedAlert';
import { formatPublicId } from '../../../timetable/publicId';
import type { Timetable } from '../../../timetable/timetable';
import { createNestedListSchema, idSchema, parseRows } from './dataset';
import { getPointId, getStibNetwork } from './network';
import { summarizeNotice } from './noticeSummary';

const idListSchema = createNestedListSchema(z.object({ id: idSchema }).transform(({ id }) => id)).nullish();

const noticeSchema = z.object({
  content: createNestedListSchema(z.object({ text: z.array(z.record(z.string(), z.string().catch(''))) })),
  lines: idListSchema,
  points: idListSchema,
});
type Notice = z.infer<typeof noticeSchema>;

/** What the displays at stops show when there is nothing to report. */
const GREETING_PATTERN = /^Bon voyage sur nos lignes\W*$/;

/** Texts are wrapped for those displays, which leaves "T- bus". Dutch "tram- en bushalte" is correct. */
const WRAPPED_HYPHEN_PATTERN = /(?<=\p{L})- (?!en |of )/gu;

function readDescription({ content }: Notice): TranslatedText {
  const paragraphs = content
    .flatMap(({ text }) => text)
    .flatMap((translatedText) => Object.entries(translatedText));
  const entries = [...groupBy(paragraphs, ([language]) => language)].map(
    ([language, group]) => [language, group.map(([, text]) => text).join('\n')] as const,
  );
  return mapTranslations(Object.fromEntries(entries), (text) =>
    convertToPlainText(text).replace(WRAPPED_HYPHEN_PATTERN, '-'),
  );
}

/** An unknown line or point still gives an entity, so that the notice does not become operator-wide. */
function readInformedEntities(timetable: Timetable, { lines, points }: Notice): InformedEntity[] {
  const network = getStibNetwork(timetable);
  const routeIds = (lines ?? []).flatMap((lineId) => network.lines.get(lineId)?.routeIds ?? [undefined]);
  const stopIds = (points ?? []).flatMap((id) => {
    const stopIndexes = network.stopIndexesByPointId.get(getPointId(id));
    return stopIndexes?.map((stopIndex) => timetable.stops.getId(stopIndex)) ?? formatPublicId('stib', id);
  });
  if (stopIds.length === 0) return routeIds.map((routeId) => ({ routeId }));
  if (routeIds.length === 0) return stopIds.map((stopId) => ({ stopId }));
  return routeIds.flatMap((routeId) => stopIds.map((stopId) => ({ routeId, stopId })));
}

/** The id comes from the text: STIB's own is often absent, and it repeats one text under several ids. */
function readNotice(timetable: Timetable, notice: Notice): FeedAlert {
  const description = readDescription(notice);
  const content = { ...summarizeNotice(description), description, activePeriods: [] };
  return {
    id: formatPublicId('stib', hashAlertContent(content)),
    informedEntities: readInformedEntities(timetable, notice),
    ...content,
  };
}

function isDisruption({ description }: FeedAlert): boolean {
  const texts = Object.values(description);
  return texts.length > 0 && !texts.some((text) => GREETING_PATTERN.test(text));
}

export function parseNotices(pages: readonly Uint8Array[], timetable: Timetable): FeedAlert[] {
  const alerts = parseRows(pages, noticeSchema).map((notice) => readNotice(timetable, notice));
  return resolveDuplicateIds(alerts.filter(isDisruption)).map(restrictUnlocatedAlert);
}
