import { getHeadsign, getOperatorName, getStopName, type DeparturesResponse, type Stop } from '@transit/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import type { DepartureFilter } from '../../../storage/records';
import { useLanguage } from '../../../storage/storageHooks';
import { Chip, ChipRow, MODE_ICONS } from '../../../ui';
import { findShortNextStopName } from '../row/nextStopName';
import { hasFilterChoices, listFilterOptions } from './filterOptions';
import { FilterPicker, type FilterChoice } from './FilterPicker';

interface FilterChipsProps {
  response: DeparturesResponse;
  filter: DepartureFilter | null;
  onChange: (filter: DepartureFilter | null) => void;
}

export function FilterChips({ response, filter, onChange }: FilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatLineName } = useFormatters();
  const language = useLanguage();
  const options = useMemo(() => listFilterOptions(response), [response]);
  const { modes, lines, memberStops } = options;
  if (!hasFilterChoices(options) && filter === null) return null;
  const lineNamesByRouteId = new Map(response.routes.map(({ id, shortName }) => [id, shortName]));

  function formatMemberStop(stop: Stop): string {
    if (stop.platformCode !== null) return `${t('general.platform.road')} ${stop.platformCode}`;
    const name = findShortNextStopName(stop, language);
    return name === null ? getStopName(stop, language) : t('departures.filters.towards', { name });
  }

  /** Returns "92 Fort-Jaco · 93 Legrand": riders know where their line goes, seldom its next stop. */
  function formatDestinations(stop: Stop): string {
    const destinations = response.departures
      .filter(({ stopId }) => stopId === stop.id)
      .map(
        (departure) =>
          `${lineNamesByRouteId.get(departure.routeId)}\u00A0${getHeadsign(departure, language)}`,
      );
    return [...new Set(destinations)].sort().join(' · ');
  }

  const lineChoices = lines.map((route): FilterChoice => ({
    filter: { type: 'route', operatorId: route.operatorId, shortName: route.shortName },
    title: formatLineName(route),
    subtitle: getOperatorName(route.operatorId),
    route,
  }));
  const memberStopChoices = memberStops.map((stop): FilterChoice => ({
    filter: { type: 'memberStop', stopId: stop.id },
    title: formatMemberStop(stop),
    subtitle: formatDestinations(stop),
  }));
  // The mode chips would push a chosen line or member stop off the screen.
  const hasModeChips = filter === null ? modes.length > 1 : filter.type === 'mode';

  return (
    <ChipRow>
      <Chip label={t('departures.filters.all')} isSelected={filter === null} onPress={() => onChange(null)} />
      {hasModeChips &&
        modes.map((mode) => (
          <Chip
            key={mode}
            label={t(`general.modes.${mode}`)}
            icon={MODE_ICONS[mode]}
            isSelected={filter?.type === 'mode' && filter.mode === mode}
            onPress={() => onChange({ type: 'mode', mode })}
          />
        ))}
      <FilterPicker
        label={t('departures.filters.line')}
        choices={lineChoices}
        filter={filter?.type === 'route' ? filter : null}
        onChange={onChange}
      />
      <FilterPicker
        label={t('departures.filters.memberStop')}
        choices={memberStopChoices}
        filter={filter?.type === 'memberStop' ? filter : null}
        onChange={onChange}
      />
    </ChipRow>
  );
}
