import { MINUTE_SEC } from '@transit/core';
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
import { DottedLine } from '../itinerary/DottedLine';
import type { LegSegment } from './legSegments';

function SegmentView({ segment }: { segment: LegSegment }): ReactElement {
  const styles = useStyles();
  const flexGrow = segment.durationSec;
  switch (segment.type) {
    case 'transit':
      return <LineBadge {...segment} hasIcon style={[styles.transit, { flexGrow }]} />;
    case 'wait':
      return <DottedLine direction="horizontal" dotSize={2} style={{ flexGrow, minWidth: 7 }} />;
    case 'walk':
      return (
        <Row gap={2} style={[styles.walk, { flexGrow }]}>
          <InlineIcon icon={MODE_ICONS.walk} size={13} color="secondary" />
          <Text variant="detail" weight="semibold" color="secondary">
            {segment.durationSec / MINUTE_SEC}
          </Text>
        </Row>
      );
  }
}

/** The legs and waits in a row. Each takes the width of its label plus a share that grows with its duration. */
export function LegBar({ segments }: { segments: readonly LegSegment[] }): ReactElement {
  return (
    <Row gap={3} isWrapping>
      {segments.map((segment, index) => (
        <SegmentView key={index} segment={segment} />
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
