import { formatClockTime } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSpokenParts } from '../../../i18n/formatters';
import {
  formatPlatform,
  formatSpokenDelay,
  getTimeColor,
  PlatformLabel,
  Row,
  SPACING,
  Text,
  TYPOGRAPHY,
  useIsLargeText,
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
  const isLargeText = useIsLargeText();
  const isCancelled = time.state === 'cancelled';
  const hasDelay = time.delayMin !== 0;
  const spokenParts = [
    formatClockTime(time.liveSec),
    name,
    (hasDelay || isCancelled) && formatSpokenDelay(time, t),
    platform && formatPlatform(platform, t),
    note,
  ];
  const times = (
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
        <Text
          variant="detail"
          color="secondary"
          isTabular
          isStruck
          style={!isLargeText && styles.scheduledTime}
        >
          {formatClockTime(time.scheduledSec)}
        </Text>
      )}
    </>
  );
  const nameText = (
    <Text
      variant={isIntermediate || isLargeText ? 'body' : 'destination'}
      weight={isIntermediate ? 'regular' : 'semibold'}
      isStruck={isIntermediate && isCancelled}
      style={!isLargeText && [styles.firstLine, styles.name]}
    >
      {name}
    </Text>
  );

  return (
    <TimelineRow
      accessible
      role="group"
      aria-label={formatSpokenParts(spokenParts)}
      time={times}
      marker={isIntermediate ? 'intermediate' : 'main'}
      {...tracks}
    >
      <View style={isIntermediate && styles.intermediate}>
        <Row isWrapping isSpread style={styles.heading}>
          {isLargeText ? <Row>{times}</Row> : nameText}
          {platform && <PlatformLabel isBadge {...platform} />}
        </Row>
        {isLargeText && nameText}
      </View>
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
