import { formatClockTime, splitBilingualName } from '@transit/core';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  Countdown,
  DelayBadge,
  Divider,
  LineBadge,
  LineBadgeColumn,
  LiveTime,
  PlatformLabel,
  Row,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../ui';
import type { DepartureItem } from './departureItems';
import {
  formatBoardingPoint,
  formatOutdatedDelay,
  formatSpokenDeparture,
  hasLiveTimeDetail,
} from './departureText';
import { Headsign } from './Headsign';

export const DEPARTURE_ROW_HEIGHT = 66;
const MIN_NEXT_STOP_WIDTH = 120;

interface DepartureRowProps {
  item: DepartureItem;
  /** Must keep its identity, or every row renders again with its list. */
  onPress: (item: DepartureItem) => void;
}

function MainTime({ display }: Pick<DepartureItem, 'display'>): ReactElement | null {
  switch (display.state) {
    case 'countdown':
      return <Countdown time={display.time} remainingMin={display.remainingMin} />;
    case 'clockTime':
      return <Countdown time={display.time} remainingMin={undefined} />;
    case 'outdated':
      return (
        <Text variant="rowTime" color="secondary">
          {formatClockTime(display.time.scheduledSec)}
        </Text>
      );
    case 'cancelled':
      return null;
  }
}

function BoardingPoint({ item }: { item: DepartureItem }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const { route, platformCode, scheduledPlatformCode } = item;
  if (item.nextStopName === null) {
    return (
      <PlatformLabel
        mode={route.mode}
        platformCode={platformCode}
        scheduledPlatformCode={scheduledPlatformCode}
      />
    );
  }
  // The first half of a bilingual name identifies the stop, so the second half gets no line of its own.
  const isTruncated = !isLargeText && !isNarrow && splitBilingualName(item.nextStopName).length > 1;
  return (
    <Text
      variant="detail"
      color="secondary"
      numberOfLines={isTruncated ? 1 : undefined}
      style={isTruncated ? styles.truncatedNextStop : styles.nextStop}
    >
      {formatBoardingPoint(item, t)}
    </Text>
  );
}

function Details({ item }: { item: DepartureItem }): ReactElement {
  const { t } = useTranslation();
  const { state, time } = item.display;
  if (state === 'outdated') {
    return (
      <Text variant="detail" color="secondary">
        {[formatOutdatedDelay(time, t), formatBoardingPoint(item, t)].filter(Boolean).join(' · ')}
      </Text>
    );
  }
  return (
    <Row isWrapping isSpread>
      {hasLiveTimeDetail(item.display) ? <LiveTime time={time} /> : <DelayBadge time={time} />}
      {state !== 'cancelled' && <BoardingPoint item={item} />}
    </Row>
  );
}

export const DepartureRow = memo(function DepartureRow({ item, onPress }: DepartureRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLineName } = useFormatters();
  const isLargeText = useIsLargeText();
  const headsign = <Headsign text={item.headsign} isCancelled={item.display.state === 'cancelled'} />;
  return (
    <Touchable
      feedback="highlight"
      aria-label={formatSpokenDeparture(item, { lineName: formatLineName(item.route), isLargeText }, t)}
      onPress={() => onPress(item)}
    >
      <Row gap={SPACING.md} style={styles.row}>
        {!isLargeText && <LineBadgeColumn route={item.route} />}
        <View style={styles.lines}>
          <Row isSpread>
            {isLargeText ? <LineBadge route={item.route} /> : headsign}
            <MainTime display={item.display} />
          </Row>
          {isLargeText && headsign}
          <Details item={item} />
        </View>
      </Row>
    </Touchable>
  );
}, isDeepEqual);

export function DepartureDivider(): ReactElement {
  return <Divider inset={SPACING.gutter + (useIsLargeText() ? 0 : SIZE.lineBadgeColumn + SPACING.md)} />;
}

const styles = StyleSheet.create({
  row: { minHeight: DEPARTURE_ROW_HEIGHT, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  lines: { flex: 1, gap: 2 },
  nextStop: { maxWidth: '100%' },
  truncatedNextStop: { flexGrow: 1, flexBasis: MIN_NEXT_STOP_WIDTH, textAlign: 'right' },
});
