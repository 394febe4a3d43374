import type { Leg, TransitLeg } from '@transit/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRoute } from '../../../api/references';
import { InlineIcon, MODE_ICONS, Row, SPACING, Text } from '../../../ui';
import { findCancelledLeg, isTransferLeg, type ItineraryData } from '../itinerary/itineraryData';
import { useItineraryFormatters } from '../itinerary/useItineraryFormatters';
import { StopRow } from './StopRow';
import type { TimelinePoint } from './timelinePoints';
import { TimelineRow, type Track } from './TimelineRow';
import { TransferNote } from './TransferNote';
import { TransitLegRows } from './TransitLegRows';

interface TimelineProps {
  data: ItineraryData;
  points: readonly TimelinePoint[];
  onShowVehicle: (leg: TransitLeg) => void;
}

function getTrack(data: ItineraryData, leg: Leg): Track {
  return leg.mode === 'walk'
    ? { type: 'walk' }
    : { type: 'transit', color: getRoute(data, leg.routeId).color };
}

function LegRows({ data, leg, onShowVehicle }: Omit<TimelineProps, 'points'> & { leg: Leg }): ReactElement {
  const { formatWalk } = useItineraryFormatters();
  const track = getTrack(data, leg);
  if (leg.mode !== 'walk')
    return <TransitLegRows data={data} leg={leg} track={track} onShowVehicle={onShowVehicle} />;

  return (
    <TimelineRow trackAbove={track} trackBelow={track}>
      <View style={styles.walk}>
        {isTransferLeg(leg) ? (
          <TransferNote
            data={data}
            transfer={leg}
            isCancelled={findCancelledLeg(data.itinerary) !== undefined}
          />
        ) : (
          <Row gap={6} style={styles.plainWalk}>
            <InlineIcon icon={MODE_ICONS.walk} size={16} color="secondary" />
            <Text color="secondary" style={styles.walkText}>
              {formatWalk(leg)}
            </Text>
          </Row>
        )}
      </View>
    </TimelineRow>
  );
}

export function Timeline({ data, points, onShowVehicle }: TimelineProps): ReactElement {
  const { t } = useTranslation();

  function findNote({ nextLeg, nextStopName }: TimelinePoint): string | undefined {
    if (nextLeg?.isInSeatTransfer) return t('planner.detail.inSeatTransfer');
    return nextStopName ? t('general.towards', { name: nextStopName }) : undefined;
  }

  return (
    <View>
      {points.map((point, pointIndex) => (
        <Fragment key={pointIndex}>
          <StopRow
            name={point.name}
            time={point.time}
            platform={point.platform}
            note={findNote(point)}
            trackAbove={point.previousLeg && getTrack(data, point.previousLeg)}
            trackBelow={point.nextLeg && getTrack(data, point.nextLeg)}
          />
          {point.nextLeg && <LegRows data={data} leg={point.nextLeg} onShowVehicle={onShowVehicle} />}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  walk: { paddingVertical: SPACING.md },
  plainWalk: { paddingVertical: SPACING.xs },
  walkText: { flexShrink: 1 },
});
