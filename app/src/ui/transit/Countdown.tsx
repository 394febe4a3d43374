import { formatClockTime } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { InlineText, Text } from '../primitives/Text';
import { useFontScale } from '../theme/fontScale';
import { useTheme } from '../theme/themeContext';
import { TYPOGRAPHY } from '../theme/tokens';
import { getTimeColor, type TimeDisplay } from './timeDisplay';

/** Fits a live "59 min", so that the text beside a countdown does not rewrap as it runs down. */
const MIN_WIDTH = 66;

function LiveMarker({ time }: { time: TimeDisplay }): ReactElement {
  const color = useTheme().colors[getTimeColor(time)];
  const size = 13 * useFontScale();
  return (
    <Svg width={size} height={size} viewBox="0 0 13 13">
      <Path
        d="M1.5 11A9.5 9.5 0 0 1 11 1.5M6 11a5 5 0 0 1 5-5"
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}

interface CountdownProps {
  time: TimeDisplay;
  /** From `findCountdownMin`. */
  remainingMin: number | undefined;
}

/** The dominant number of a row: minutes below an hour, else the clock time, with a marker when it is live. */
export function Countdown({ time, remainingMin }: CountdownProps): ReactElement | null {
  const { t } = useTranslation();
  const minWidth = MIN_WIDTH * useFontScale();
  if (time.state === 'cancelled') return null;

  const isLive = time.state !== 'scheduled';
  return (
    <View style={[styles.countdown, { minWidth }]}>
      {isLive && <LiveMarker time={time} />}
      <Text variant="rowTime" color={isLive ? 'text' : 'secondary'}>
        {remainingMin === 0 ? t('general.time.now') : (remainingMin ?? formatClockTime(time.liveSec))}
        {remainingMin ? (
          <InlineText weight="medium" style={styles.unit}>{` ${t('general.units.minuteSymbol')}`}</InlineText>
        ) : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', justifyContent: 'flex-end', gap: 1 },
  unit: { fontSize: TYPOGRAPHY.detail.fontSize, letterSpacing: 0 },
});
