import { MINUTE_SEC, type Leg } from '@transit/core';
import type { ReactElement } from 'react';
import {
  createThemedStyles,
  InlineIcon,
  LineBadge,
  MODE_ICONS,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
} from '../../../ui';
import { getArrivalDisplay, getDepartureDisplay, getDisplayedWalkSec } from '../itinerary/displayedTimes';
import { DottedLine } from '../itinerary/DottedLine';
import { getRoute, getTransitLegs, isTransferLeg, type ItineraryData } from '../itinerary/itineraryData';
import { getTransferArithmetic } from '../itinerary/transferArithmetic';

/** With more vehicles than this, the walks between them do not fit on one line of a small phone. */
const MAX_DETAILED_VEHICLE_COUNT = 2;

function WalkSegment({ durationSec }: { durationSec: number }): ReactElement | null {
  const styles = useStyles();
  if (durationSec === 0) return null;
  return (
    <Row gap={2} style={[styles.walk, { flexGrow: durationSec }]}>
      <InlineIcon icon={MODE_ICONS.walk} size={13} color="secondary" />
      <Text variant="detail" weight="semibold" color="secondary">
        {durationSec / MINUTE_SEC}
      </Text>
    </Row>
  );
}

function WaitSegment({ durationSec }: { durationSec: number }): ReactElement | null {
  if (durationSec <= 0) return null;
  return <DottedLine direction="horizontal" dotSize={2} style={{ flexGrow: durationSec, minWidth: 7 }} />;
}

function LegSegment({ data, leg }: { data: ItineraryData; leg: Leg }): ReactElement {
  const styles = useStyles();
  if (leg.mode !== 'walk') {
    const departure = getDepartureDisplay(leg);
    const flexGrow = Math.max(MINUTE_SEC, getArrivalDisplay(leg).liveSec - departure.liveSec);
    const route = getRoute(data, leg.routeId);
    return (
      <LineBadge
        route={route}
        hasIcon
        hasAlert={leg.alertIds.length > 0}
        isCancelled={departure.state === 'cancelled'}
        style={[styles.transit, { flexGrow }]}
      />
    );
  }
  if (!isTransferLeg(leg)) return <WalkSegment durationSec={getDisplayedWalkSec(leg)} />;

  const { availableSec, walkSec, slackSec } = getTransferArithmetic(data.itinerary, leg);
  if (getTransitLegs(data.itinerary).length > MAX_DETAILED_VEHICLE_COUNT)
    return <WaitSegment durationSec={availableSec} />;
  return (
    <>
      <WalkSegment durationSec={walkSec} />
      <WaitSegment durationSec={slackSec} />
    </>
  );
}

/** The legs and waits in a row. Each takes the width of its label plus a share that grows with its duration. */
export function LegBar({ data }: { data: ItineraryData }): ReactElement {
  return (
    <Row gap={3} isWrapping>
      {data.itinerary.legs.map((leg, legIndex) => (
        <LegSegment key={legIndex} data={data} leg={leg} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  transit: {
    minWidth: 0,
    justifyContent: 'flex-start',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  walk: {
    minHeight: SIZE.lineBadgeHeight,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.fill,
  },
}));
