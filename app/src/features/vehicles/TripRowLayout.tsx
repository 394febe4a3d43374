import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { needsOutline, Row, SIZE, SPACING, useFontScale, useIsLargeText, useTheme } from '../../ui';

const TIME_COLUMN_WIDTH = 46;
const LINE_COLUMN_WIDTH = 36;
const LINE_WIDTH = 6;

interface TripRowLayoutProps {
  time?: ReactNode;
  marker: ReactNode;
  /** The colours of the line above and below the marker. Undefined ends the line there. */
  upperColor?: string;
  lowerColor?: string;
  children: ReactNode;
}

function LineHalf({ color }: { color: string | undefined }): ReactElement {
  const { card, muted } = useTheme().colors;
  const isCased = color !== undefined && needsOutline(color, card);
  return (
    <View
      style={[styles.lineHalf, { backgroundColor: color, borderColor: muted }, isCased && styles.cased]}
    />
  );
}

/** One row of a trip: a time, the line with a marker on it, and text. Large text has the time above it. */
export function TripRowLayout({
  time,
  marker,
  upperColor,
  lowerColor,
  children,
}: TripRowLayoutProps): ReactElement {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <View style={[styles.time, { width: TIME_COLUMN_WIDTH * fontScale }]}>{time}</View>}
      <View style={styles.lineColumn}>
        <LineHalf color={upperColor} />
        <LineHalf color={lowerColor} />
        <View style={styles.marker}>{marker}</View>
      </View>
      <View style={styles.content}>
        {isLargeText && time !== undefined && <Row isWrapping>{time}</Row>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.gutter,
  },
  time: { paddingVertical: SPACING.xs },
  lineColumn: { alignSelf: 'stretch', alignItems: 'center', width: LINE_COLUMN_WIDTH },
  // The overlap hides the seam between two rows at a fractional pixel.
  lineHalf: { flex: 1, marginVertical: -0.5, width: LINE_WIDTH },
  cased: { borderLeftWidth: 1, borderRightWidth: 1 },
  marker: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, gap: 2, paddingVertical: 6, paddingLeft: 2 },
});
