import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { needsOutline, RADIUS, SPACING, useFontScale, useIsLargeText, useTheme } from '../../../ui';
import { DottedLine } from '../itinerary/DottedLine';

/** The line that a leg draws: solid in the colour of its route, or dotted for a walk. */
export type Track = { type: 'transit'; color: string } | { type: 'walk' };

interface TimelineRowProps extends Pick<ViewProps, 'accessible' | 'aria-label' | 'role'> {
  /** Not shown in large text, where the content needs the whole width. */
  time?: ReactNode;
  trackAbove: Track | undefined;
  trackBelow: Track | undefined;
  marker?: 'main' | 'intermediate';
  children: ReactNode;
}

const TIME_COLUMN_WIDTH = 46;
const FIRST_LINE_HEIGHT = 22;
const TRACK_WIDTH = 6;

/** Replaces a route colour that would be invisible on the sheet. */
function useVisibleColor(track: Track | undefined): string {
  const { colors } = useTheme();
  if (track?.type !== 'transit') return colors.text;
  return needsOutline(track.color, colors.card) ? colors.muted : track.color;
}

function TrackLine({ track, style }: { track: Track | undefined; style: ViewStyle }): ReactElement {
  const borderColor = useVisibleColor(track);
  if (track === undefined) return <View style={style} />;
  if (track.type === 'walk') return <DottedLine direction="vertical" dotSize={4} style={style} />;
  return <View style={[styles.solidTrack, { backgroundColor: track.color, borderColor }, style]} />;
}

/** A time column, the track, and content. The marker is level with the first line of text. */
export function TimelineRow({
  time,
  trackAbove,
  trackBelow,
  marker,
  children,
  ...viewProps
}: TimelineRowProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const markerColor = useVisibleColor(trackBelow?.type === 'transit' ? trackBelow : trackAbove);
  const firstLineHeight = FIRST_LINE_HEIGHT * fontScale;

  return (
    <View {...viewProps} style={styles.row}>
      {!isLargeText && <View style={{ width: TIME_COLUMN_WIDTH * fontScale }}>{time}</View>}
      <View style={[styles.trackColumn, isLargeText && styles.leadingTrackColumn]}>
        {marker && <TrackLine track={trackAbove} style={{ height: firstLineHeight / 2 }} />}
        <TrackLine track={trackBelow} style={styles.rest} />
        {marker && (
          <View style={[styles.markerFrame, { height: firstLineHeight }]}>
            <View style={[styles[marker], { borderColor: markerColor, backgroundColor: colors.card }]} />
          </View>
        )}
      </View>
      <View style={styles.rest}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rest: { flex: 1 },
  trackColumn: { width: 34, alignItems: 'center' },
  leadingTrackColumn: { marginLeft: -SPACING.sm },
  solidTrack: { width: TRACK_WIDTH, borderLeftWidth: 1, borderRightWidth: 1 },
  markerFrame: { position: 'absolute', top: 0, justifyContent: 'center' },
  main: { width: 18, height: 18, borderWidth: 4, borderRadius: RADIUS.capsule },
  intermediate: { width: 10, height: 10, borderWidth: 2, borderRadius: RADIUS.capsule },
});
