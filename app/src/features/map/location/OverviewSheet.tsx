import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  IconDisc,
  Row,
  Sheet,
  SHEET_HANDLE_HEIGHT,
  SPACING,
  Text,
  useIsLargeText,
} from '../../../ui';
import type { SheetLayout } from '../camera/useSheetLayout';
import { useLocationNotice, type LocationNoticeHandlers } from './useLocationNotice';

const ESTIMATED_CONTENT_HEIGHT = 86;
const MIN_WIDTH_WITH_ICON = 360;

/** The sheet while the map is zoomed out too far for anything to be nearby. It is as high as its content. */
export function OverviewSheet({
  layout,
  ...handlers
}: LocationNoticeHandlers & { layout: SheetLayout }): ReactElement {
  const { icon, title, message, action } = useLocationNotice(handlers);
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);
  const isLargeText = useIsLargeText();
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON && !isLargeText;
  return (
    <Sheet {...layout.sheetProps} snapPoints={[SHEET_HANDLE_HEIGHT + contentHeight]}>
      <Row
        gap={SPACING.md}
        style={[styles.content, isLargeText && styles.stacked]}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {hasIcon && <IconDisc icon={icon} tone="action" />}
        <View style={styles.text}>
          <Text role="heading" variant="destination">
            {title}
          </Text>
          <Text variant="detail" color="secondary">
            {message}
          </Text>
        </View>
        <Button {...action} isCompact />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.gutter },
  stacked: { flexDirection: 'column', alignItems: 'stretch', rowGap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
