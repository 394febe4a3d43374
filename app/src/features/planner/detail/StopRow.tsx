import { formatClockTime } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatPlatform,
  formatSpokenDelay,
  getTimeColor,
  PlatformLabel,
  Row,
  SPACING,
  Text,
  TYPOGRAPHY,
  type PlatformAssignment,
  type TimeDisplay,
} from '../../../ui';
import { TimelineRow, type Track } from './TimelineRow';

interface StopRowProps {
  name: string;
  time: TimeDisplay;
  platform?: PlatformAssignment;
  /** A line under the name, such as the side of the road. */
  note?: string;
  isIntermediate?: boolean;
  trackAbove: Track | undefined;
  trackBelow: Track | undefined;
}

export function StopRow({
  name,
  time,
  platform,
  note,
  isIntermediate,
  ...tracks
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const isCancelled = time.state === 'cancelled';
  const hasDelay = time.delayMin !== 0;
  const spokenParts = [
    formatClockTime(time.liveSec),
    name,
    (hasDelay || isCancelled) && formatSpokenDelay(time, t),
    platform && formatPlatform(platform, t),
    note,
  ];
  const timeColumn = (
    <>
      <Text
        variant={isIntermediate ? 'detail' : 'body'}
        weight={isIntermediate ? 'regular' : 'semibold'}
        color={getTimeColor(time)}
        isTabular
        isStruck={isCancelled}
        style={styles.firstLine}
      >
        {formatClockTime(time.liveSec)}
      </Text>
      {hasDelay && !isIntermediate && (
        <Text variant="detail" color="secondary" isTabular isStruck style={styles.scheduledTime}>
          {formatClockTime(time.scheduledSec)}
        </Text>
      )}
    </>
  );

  return (
    <TimelineRow
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      time={timeColumn}
      marker={isIntermediate ? 'intermediate' : 'main'}
      {...tracks}
    >
      <Row isWrapping isSpread style={[styles.heading, isIntermediate && styles.intermediate]}>
        <Text
          variant={isIntermediate ? 'body' : 'destination'}
          isStruck={isIntermediate && isCancelled}
          style={[styles.firstLine, styles.name]}
        >
          {name}
        </Text>
        {platform && <PlatformLabel isBadge {...platform} />}
      </Row>
      {note !== undefined && (
        <Text variant="detail" color="secondary">
          {note}
        </Text>
      )}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  firstLine: { lineHeight: 22 },
  name: { flexGrow: 1, flexBasis: '55%' },
  heading: { alignItems: 'flex-start' },
  // Extends beside the next row, whose time column is empty, so that a delay does not add height.
  scheduledTime: { marginBottom: -TYPOGRAPHY.detail.lineHeight },
  intermediate: { paddingBottom: SPACING.sm },
});
