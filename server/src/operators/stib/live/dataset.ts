/** STIB's live datasets are paged JSON documents, whose rows hold further JSON inside strings. */
import { z } from 'zod';
import type { FeedEndpoint } from '../../../realtime/liveFeed';

interface Dataset {
  name: string;
  expectedPageCount: number;
}

const PAGE_SIZE = 1000;

/** Each page costs quota, so a wrong total must not cause a long series of requests. */
const MAX_PAGE_COUNT = 10;

const pageSchema = z.object({
  results: z.array(z.unknown()),
  total_count: z.number().nullish(),
  totalCount: z.number().nullish(),
});

export const idSchema = z.union([z.string().trim(), z.number().transform(String)]);

/** Parses the JSON in a string, and leaves any other value to the schema that follows. */
const nestedJsonSchema = z.unknown().transform((value, context): unknown => {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    context.addIssue('expected JSON');
    return z.NEVER;
  }
});

function parseValidItems<Item>(items: unknown[], itemSchema: z.ZodType<Item>): Item[] {
  return items.map((item) => itemSchema.safeParse(item).data).filter((item) => item !== undefined);
}

/** A JSON array inside a string. An invalid item is omitted. */
export function createNestedListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return nestedJsonSchema.pipe(z.array(z.unknown())).transform((items) => parseValidItems(items, itemSchema));
}

function parsePage(page: Uint8Array): z.infer<typeof pageSchema> {
  const result = nestedJsonSchema.pipe(pageSchema).safeParse(new TextDecoder().decode(page));
  if (!result.success) throw new Error(`Invalid STIB page: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Omits an invalid row. Throws when no row is valid, which means that the format has changed. */
export function parseRows<Row>(pages: readonly Uint8Array[], rowSchema: z.ZodType<Row>): Row[] {
  const results = pages.flatMap((page) => parsePage(page).results);
  const rows = parseValidItems(results, rowSchema);
  if (rows.length === 0 && results.length > 0) {
    throw new Error(`Invalid STIB page: none of ${results.length} results has the expected fields`);
  }
  return rows;
}

function hasNextPage(page: Uint8Array, pageCount: number): boolean {
  const { results, total_count, totalCount } = parsePage(page);
  const hasMoreRows =
    results.length === PAGE_SIZE && pageCount * PAGE_SIZE < (total_count ?? totalCount ?? Infinity);
  if (hasMoreRows && pageCount >= MAX_PAGE_COUNT)
    throw new Error(`STIB dataset exceeds ${MAX_PAGE_COUNT} pages`);
  return hasMoreRows;
}

export function describeDataset({ name, expectedPageCount }: Dataset): Pick<FeedEndpoint, 'path' | 'paging'> {
  const getPagePath = (pageIndex: number): string =>
    `/api/datasets/stibmivb/rt/${name}?limit=${PAGE_SIZE}&offset=${pageIndex * PAGE_SIZE}`;
  return {
    path: getPagePath(0),
    paging: {
      expectedPageCount,
      findNextPath: (page, pageIndex) =>
        hasNextPage(page, pageIndex + 1) ? getPagePath(pageIndex + 1) : undefined,
    },
  };
}
