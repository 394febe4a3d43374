import type { DeparturesResponse } from '@transit/core';
import { useMemo } from 'react';
import type { QueryState } from '../../../api/queryState';
import { useNowSec } from '../../../api/useNowSec';
import type { DepartureFilter } from '../../../storage/records';
import { useLanguage } from '../../../storage/storageHooks';
import { buildDepartureItems, type DepartureItem } from './departureItems';
import { useDepartureAge, type DepartureAge } from './useDepartureAge';

interface DepartureItems extends Pick<DepartureAge, 'asOf'> {
  items: DepartureItem[];
}

export function useDepartureItems(
  query: QueryState<DeparturesResponse>,
  filter: DepartureFilter | null,
): DepartureItems {
  const { data } = query;
  const language = useLanguage();
  const nowSec = useNowSec();
  const { isOutdated, asOf } = useDepartureAge(query);
  const items = useMemo(
    () => (data ? buildDepartureItems(data, { filter, nowSec, isOutdated, language }) : []),
    [data, filter, nowSec, isOutdated, language],
  );
  return { items, asOf };
}
