import { formatClockTime } from '@transit/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { DelayBadge } from './DelayBadge';
import { formatDelay, getTimeColor, type TimeDisplay } from './timeDisplay';

/** Returns the text of a `LiveTime`, such as "17:40 → 17:43, +3 min". */
export function formatLiveTime(time: TimeDisplay, t: TFunction): string {
  const timesSec = time.delayMin === 0 ? [time.scheduledSec] : [time.scheduledSec, time.liveSec];
  return `${timesSec.map((timeSec) => formatClockTime(timeSec)).join(' → ')}, ${formatDelay(time, t)}`;
}

/** The scheduled time, the live time when it differs, and the delay badge. */
export function LiveTime({ time }: { time: TimeDisplay }): ReactElement {
  const hasDelay = time.delayMin !== 0;
  return (
    <Row gap={6} isWrapping>
      <Text variant="detail" color="secondary" isTabular isStruck={hasDelay || time.state === 'cancelled'}>
        {formatClockTime(time.scheduledSec)}
      </Text>
      {hasDelay && (
        <Text variant="detail" weight="semibold" color={getTimeColor(time)} isTabular>
          {formatClockTime(time.liveSec)}
        </Text>
      )}
      <DelayBadge time={time} />
    </Row>
  );
}
