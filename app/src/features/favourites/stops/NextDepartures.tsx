import { parseIsoTime, type DeparturesResponse } from '@transit/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Funnel from 'lucide-react-native/icons/funnel';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../api/queryState';
import { useNowSec } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import type { DepartureFilter } from '../../../storage/records';
import { DepartureDivider, DepartureRow, DepartureSkeleton, useDepartureItems } from '../../departures';
import { EmptyCardRow, type Note } from '../card/EmptyCardRow';
import { useReportCardStatus } from '../status/cardStatusContext';
import { ROW_COUNT, selectDepartures } from './departureSelection';

interface NextDeparturesProps {
  query: QueryState<DeparturesResponse>;
  filter: DepartureFilter | null;
  isVisible: boolean;
  onPress: () => void;
}

/** Says why a card has no rows, or returns undefined while they are loading. */
function useEmptyNote(
  { data, status }: QueryState<DeparturesResponse>,
  isFiltered: boolean,
): Note | undefined {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const nowSec = useNowSec();

  if (status === 'notFound') return { icon: MapPinOff, text: t('departures.notFound.title') };
  if (status === 'offline') return { icon: WifiOff, text: t('departures.nearby.nothingSaved') };
  if (status === 'unavailable') return { icon: CloudOff, text: t('departures.nearby.nothingSaved') };
  // nextDeparture can belong to a line that the filter excludes.
  if (data?.nextDeparture && !isFiltered) {
    const time = formatDayAndTime(parseIsoTime(data.nextDeparture.scheduledTime), nowSec);
    return { icon: Moon, text: t('favourites.stop.next', { time }) };
  }
  if (data?.departures.length === 0) return { icon: Moon, text: t('departures.none.title') };
  return data && isFiltered ? { icon: Funnel, text: t('departures.none.title') } : undefined;
}

export function NextDepartures({ query, filter, isVisible, onPress }: NextDeparturesProps): ReactElement {
  const { items } = useDepartureItems(query, filter);
  const emptyNote = useEmptyNote(query, filter !== null);
  useReportCardStatus(
    { status: query.status, response: items.length > 0 ? query.data : undefined },
    isVisible,
  );

  if (items.length === 0 || query.status === 'notFound')
    return emptyNote ? (
      <EmptyCardRow {...emptyNote} onPress={onPress} />
    ) : (
      <DepartureSkeleton rowCount={ROW_COUNT} />
    );

  return (
    <>
      {selectDepartures(items).map((item, index) => (
        <Fragment key={item.key}>
          {index > 0 && <DepartureDivider />}
          <DepartureRow item={item} onPress={onPress} />
        </Fragment>
      ))}
    </>
  );
}
