import { formatClockTime, getStopName } from '@transit/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatPlatform,
  formatSpokenDelay,
  Icon,
  InlineText,
  LiveTime,
  PlatformLabel,
  Row,
  SPACING,
  Text,
  Touchable,
  TYPOGRAPHY,
  useIsLargeText,
} from '../../../ui';
import { isBeforeBoarding, type RideDisplay } from '../display/rideDisplay';
import { getRideTarget } from '../display/rideTarget';
import { formatCountdown } from '../display/rideText';
import { useTranslator } from '../display/useRideDisplay';

const MAX_LARGE_TEXT_SCALE = 1.5;

/** The stop that the rider waits for, with its time and the countdown to it. */
export function TargetStop({
  display,
  onChangeStop,
}: {
  display: RideDisplay;
  onChangeStop: () => void;
}): ReactElement {
  const { t, language } = useTranslator();
  const isStacked = useIsLargeText();
  const { legStop, time, countdown } = getRideTarget(display);
  const countdownParts = countdown && formatCountdown(countdown, t);
  const caption = t(isBeforeBoarding(display) ? 'ride.boardAt' : 'ride.alightAt');
  const name = getStopName(legStop.stop, language);
  const platform = {
    mode: display.route.mode,
    platformCode: time.state === 'cancelled' ? null : legStop.platformCode,
    scheduledPlatformCode: legStop.scheduledPlatformCode,
  };
  const isEditable = !isBeforeBoarding(display) && display.phase !== 'cancelled';
  const label = [
    `${caption} ${name}`,
    formatClockTime(time.liveSec),
    formatSpokenDelay(time, t),
    formatPlatform(platform, t),
    isEditable && t('ride.changeStop'),
  ];

  const content = (
    <>
      <Text variant="detail" color="secondary">
        {caption}
      </Text>
      <Row>
        <Text variant="sheetTitle" maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE} style={styles.name}>
          {name}
        </Text>
        {isEditable && <Icon icon={Pencil} size={17} color="action" />}
      </Row>
      <Row gap={6} isWrapping style={styles.details}>
        <LiveTime time={time} />
        <PlatformLabel {...platform} isBadge />
      </Row>
    </>
  );
  const stopProps = { 'aria-label': label.filter(Boolean).join(', '), style: !isStacked && styles.stop };

  return (
    <View style={!isStacked && styles.columns}>
      {isEditable ? (
        <Touchable {...stopProps} onPress={onChangeStop}>
          {content}
        </Touchable>
      ) : (
        <View {...stopProps} accessible role="group">
          {content}
        </View>
      )}
      {countdownParts && (
        <Text
          variant={countdownParts.unit ? 'countdown' : 'screenTitle'}
          isTabular={false}
          color={display.isLost ? 'secondary' : 'text'}
          maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
        >
          {countdownParts.value}
          <InlineText weight="medium" style={styles.unit}>
            {countdownParts.unit}
          </InlineText>
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stop: { flex: 1 },
  name: { flexShrink: 1 },
  details: { marginTop: SPACING.xs },
  unit: { fontSize: TYPOGRAPHY.destination.fontSize, letterSpacing: 0 },
});
