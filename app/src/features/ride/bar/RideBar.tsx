import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSpokenParts } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  InlineText,
  LineBadge,
  RADIUS,
  Row,
  SPACING,
  Surface,
  SurfaceContext,
  Text,
  Touchable,
  TYPOGRAPHY,
  useIsLargeText,
  useToneColors,
  type SurfaceName,
  type Tone,
} from '../../../ui';
import type { RidePhase } from '../display/rideDisplay';
import { getRideTarget } from '../display/rideTarget';
import { formatCountdown, formatCountdownText, getRideSummary } from '../display/rideText';
import { useRideDisplay } from '../display/useRideDisplay';
import { useTranslator } from '../display/useTranslator';
import type { RideSnapshot } from '../model/ride';

const PHASE_TONES: Record<RidePhase, Tone> = {
  waiting: 'inverse',
  changing: 'inverse',
  riding: 'inverse',
  alighting: 'highlight',
  arrived: 'positive',
  cancelled: 'danger',
  boardingSkipped: 'danger',
  alightingSkipped: 'danger',
};

/** The bar takes its height from every tab, so its text grows less than that of the sheet that it opens. */
const MAX_TEXT_SCALE = 1.3;

interface RideBarProps {
  snapshot: RideSnapshot;
  /** The surface at the bottom of the screen above the bar. */
  surfaceName: SurfaceName;
  onPress: () => void;
}

export function RideBar({ snapshot, surfaceName, onPress }: RideBarProps): ReactElement {
  const translator = useTranslator();
  const { formatLineName } = useFormatters();
  const display = useRideDisplay(snapshot);
  const isLargeText = useIsLargeText();
  const tone = PHASE_TONES[display.phase];
  const { foreground, backgroundColor } = useToneColors(tone);
  const { title, detail } = getRideSummary(display, translator);
  const { countdown } = getRideTarget(display);
  const countdownParts = countdown && formatCountdown(countdown, translator.t);
  const label = formatSpokenParts([
    formatLineName(display.route),
    title,
    detail,
    formatCountdownText(countdown, translator.t),
  ]);
  const textProps = { color: foreground, maxFontSizeMultiplier: MAX_TEXT_SCALE, numberOfLines: 2 };

  return (
    <Surface name={surfaceName} style={styles.margin}>
      <Touchable aria-label={label} onPress={onPress} style={[styles.bar, { backgroundColor }]}>
        <Row gap={SPACING.md}>
          <SurfaceContext value={tone === 'inverse' ? 'inverse' : 'card'}>
            {!isLargeText && <LineBadge route={display.route} />}
          </SurfaceContext>
          <View style={styles.text}>
            <Text weight="semibold" {...textProps}>
              {title}
            </Text>
            <Text variant="detail" {...textProps} style={tone === 'inverse' && styles.quietText}>
              {detail}
            </Text>
          </View>
          {countdownParts && (
            <Text variant="rowTime" {...textProps}>
              {countdownParts.value}
              <InlineText weight="medium" style={styles.unit}>
                {countdownParts.unit}
              </InlineText>
            </Text>
          )}
        </Row>
      </Touchable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  margin: { padding: SPACING.sm },
  bar: { minHeight: 56, paddingHorizontal: 14, paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
  text: { flex: 1 },
  quietText: { opacity: 0.78 },
  unit: { fontSize: TYPOGRAPHY.detail.fontSize, letterSpacing: 0 },
});
