import { getStopName } from '@transit/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSpokenParts } from '../../../i18n/formatters';
import {
  formatLiveTime,
  formatPlatformLabel,
  Icon,
  LiveTime,
  PlatformLabel,
  Row,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../ui';
import { formatStackedStopName } from '../../map';
import { isBeforeBoarding, type RideDisplay } from '../display/rideDisplay';
import { getRideTarget, type RideCountdown } from '../display/rideTarget';
import { formatCountdown, formatCountdownText } from '../display/rideText';
import { useTranslator } from '../display/useTranslator';

const MAX_LARGE_TEXT_SCALE = 1.5;

function LargeCountdown({
  countdown,
  isEstimate,
}: {
  countdown: RideCountdown;
  isEstimate: boolean;
}): ReactElement {
  const { value, unit } = formatCountdown(countdown, useTranslator().t);
  const textProps = {
    color: isEstimate ? 'secondary' : 'text',
    maxFontSizeMultiplier: MAX_LARGE_TEXT_SCALE,
  } as const;
  return (
    <Row gap={0} style={styles.countdown}>
      <Text
        variant={'remainingMin' in countdown ? 'countdown' : 'screenTitle'}
        isTabular={false}
        {...textProps}
      >
        {value}
      </Text>
      <Text variant="destination" weight="medium" {...textProps}>
        {unit}
      </Text>
    </Row>
  );
}

interface TargetStopProps {
  display: RideDisplay;
  onChangeStop: () => void;
}

/** The stop that the rider waits for, with its time and the countdown to it. */
export function TargetStop({ display, onChangeStop }: TargetStopProps): ReactElement {
  const { t, language } = useTranslator();
  const isLargeText = useIsLargeText();
  const { legStop, time, countdown } = getRideTarget(display);
  const caption = t(isBeforeBoarding(display) ? 'ride.boardAt' : 'ride.alightAt');
  const platformCode = time.state === 'cancelled' ? null : legStop.platformCode;
  const platform = { ...legStop, mode: display.route.mode, platformCode };
  const isEditable = !isBeforeBoarding(display) && display.phase !== 'cancelled';
  const label = formatSpokenParts([
    `${caption} ${getStopName(legStop.stop, language)}`,
    formatCountdownText(countdown, t),
    formatLiveTime(time, t),
    formatPlatformLabel(platform, t),
    isEditable && t('ride.changeStop'),
  ]);

  const content = (
    <>
      <Row isSpread isWrapping={isLargeText} gap={isLargeText ? 0 : SPACING.md} style={styles.columns}>
        <View style={isLargeText ? styles.wrappingStop : styles.stop}>
          <Text variant="detail" color="secondary">
            {caption}
          </Text>
          <Row>
            <Text variant="sheetTitle" maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE} style={styles.name}>
              {formatStackedStopName(legStop.stop, language)}
            </Text>
            {isEditable && <Icon icon={Pencil} size={17} color="action" />}
          </Row>
        </View>
        {countdown && <LargeCountdown countdown={countdown} isEstimate={display.isLost} />}
      </Row>
      <Row gap={6} isWrapping style={styles.details}>
        <LiveTime time={time} />
        <PlatformLabel {...platform} isBadge />
      </Row>
    </>
  );

  return isEditable ? (
    <Touchable aria-label={label} onPress={onChangeStop}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-end' },
  stop: { flex: 1 },
  wrappingStop: { maxWidth: '100%', paddingRight: SPACING.md },
  name: { flexShrink: 1 },
  details: { marginTop: SPACING.xs },
  // Digits have no descenders, so the space for those can overlap the row below.
  countdown: { alignItems: 'baseline', marginBottom: -SPACING.xs },
});
