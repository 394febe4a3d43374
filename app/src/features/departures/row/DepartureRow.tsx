import { formatClockTime } from '@transit/core';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  Countdown,
  DelayBadge,
  Divider,
  LineBadgeColumn,
  LiveTime,
  PlatformLabel,
  Row,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../ui';
import type { DepartureItem } from './departureItems';
import { formatBoardingPoint, formatOutdatedDelay, formatSpokenDeparture } from './departureText';

export const DEPARTURE_ROW_HEIGHT = 66;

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
  return (
    <Text variant="detail" color="secondary">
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
      {state === 'clockTime' && time.delayMin === 0 ? <DelayBadge time={time} /> : <LiveTime time={time} />}
      {state !== 'cancelled' && <BoardingPoint item={item} />}
    </Row>
  );
}

export const DepartureRow = memo(function DepartureRow({ item, onPress }: DepartureRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLineName } = useFormatters();
  const isLargeText = useIsLargeText();
  const badge = <LineBadgeColumn route={item.route} />;
  const headsign = (
    <Text
      variant="destination"
      color={item.display.state === 'cancelled' ? 'secondary' : 'text'}
      style={styles.headsign}
    >
      {item.headsign}
    </Text>
  );
  return (
    <Touchable
      feedback="highlight"
      aria-label={formatSpokenDeparture(item, formatLineName(item.route), t)}
      onPress={() => onPress(item)}
    >
      <Row gap={SPACING.md} style={styles.row}>
        {!isLargeText && badge}
        <View style={styles.lines}>
          <Row isSpread>
            {isLargeText ? badge : headsign}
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
  headsign: { flexShrink: 1 },
});
