import { getStopName, MINUTE_SEC, type Stop } from '@transit/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDepartures } from '../../../api/hooks/useDepartures';
import { useNowSec } from '../../../api/useNowSec';
import { formatSpokenParts } from '../../../i18n/formatters';
import { useLanguage } from '../../../storage/storageHooks';
import {
  Icon,
  InlineIcon,
  MODE_ICONS,
  Row,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../ui';
import type { DepartureItem } from '../row/departureItems';
import { DEPARTURE_ROW_HEIGHT, DepartureDivider, DepartureRow } from '../row/DepartureRow';
import { DepartureSkeleton } from '../row/DepartureSkeleton';
import { useDepartureItems } from '../row/useDepartureItems';
import { NEARBY_ROW_COUNT, selectNearbyItems } from './selectNearbyItems';

export const MIN_NEARBY_STOP_HEIGHT = SIZE.touchTarget + DEPARTURE_ROW_HEIGHT;

export interface NearbyStopHandlers {
  onStopPress: (stopId: string) => void;
  /** Must keep its identity between renders. */
  onDeparturePress: (item: DepartureItem, stopId: string) => void;
}

interface NearbyStopProps extends NearbyStopHandlers {
  stop: Stop;
  walkSec: number | undefined;
  isVisible: boolean;
}

export function NearbyStop({
  stop,
  walkSec,
  isVisible,
  onStopPress,
  onDeparturePress,
}: NearbyStopProps): ReactElement {
  const { t } = useTranslation();
  const name = getStopName(stop, useLanguage());
  const isLargeText = useIsLargeText();
  const nowSec = useNowSec();
  const query = useDepartures(stop.id, { isEnabled: isVisible });
  const { items, asOf } = useDepartureItems(query, null);
  const pressDeparture = useCallback(
    (item: DepartureItem) => onDeparturePress(item, stop.id),
    [onDeparturePress, stop.id],
  );

  const hasFailed = query.status === 'offline' || query.status === 'unavailable';
  const isLoading = query.data === undefined && !hasFailed;
  const minutes = walkSec === undefined ? undefined : Math.ceil(walkSec / MINUTE_SEC);
  const asOfText = asOf === undefined ? undefined : t('general.liveData.asOf', { time: asOf });
  const walkText = minutes !== undefined && t('general.minutesOnFoot', { minutes });

  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-label={formatSpokenParts([name, asOfText, walkText])}
        onPress={() => onStopPress(stop.id)}
        style={styles.header}
      >
        <Row gap={SPACING.xs}>
          <Row isWrapping isSpread style={styles.heading}>
            <Text weight="semibold" style={isLargeText ? styles.largeName : styles.name}>
              {name}
            </Text>
            {asOfText !== undefined && (
              <Text variant="detail" color="secondary">
                {asOfText}
              </Text>
            )}
            {asOfText === undefined && minutes !== undefined && (
              <Row gap={SPACING.xs}>
                <InlineIcon icon={MODE_ICONS.walk} size={14} color="secondary" />
                <Text variant="detail" color="secondary">
                  {t('general.units.minutes', { minutes })}
                </Text>
              </Row>
            )}
          </Row>
          <Icon icon={ChevronRight} size={16} color="secondary" />
        </Row>
      </Touchable>
      {isLoading && <DepartureSkeleton rowCount={NEARBY_ROW_COUNT} />}
      {!isLoading && items.length === 0 && (
        <Text color="secondary" style={styles.emptyText}>
          {hasFailed ? t('departures.nearby.nothingSaved') : t('departures.none.title')}
        </Text>
      )}
      {selectNearbyItems(items, nowSec, walkSec).map((item, index) => (
        <Fragment key={item.key}>
          {index > 0 && <DepartureDivider />}
          <DepartureRow item={item} onPress={pressDeparture} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The first row's padding overlaps the header, which keeps its full touch target.
  header: {
    zIndex: 1,
    marginBottom: -SPACING.sm,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  heading: { flex: 1 },
  name: { flexGrow: 1, flexBasis: '50%' },
  largeName: { maxWidth: '100%' },
  emptyText: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
