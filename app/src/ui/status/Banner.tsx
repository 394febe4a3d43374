import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextButton } from '../controls/TextButton';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable, type Action } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/fontScale';
import { useToneColors } from '../theme/surfaceContext';
import type { Tone } from '../theme/themes';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';

export interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  /** A button inside the banner. Use either this or `onPress`. */
  action?: Action;
  /** Makes the whole banner a button with a chevron, and shortens `message`. */
  onPress?: () => void;
  /** A short note at the trailing edge, such as "+1". */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

/** For a banner under a list, where it is visible at every scroll position and moves no row when it appears. */
export const BOTTOM_BANNER_PROPS = {
  tone: 'inverse',
  style: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm },
} as const;

const ACTION_COLORS: Partial<Record<Tone, 'action' | 'actionOnInverse'>> = {
  neutral: 'action',
  inverse: 'actionOnInverse',
};

export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  onPress,
  note,
  style,
}: BannerProps): ReactElement {
  const { foreground, backgroundColor } = useToneColors(tone);
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 4 : 2;
  const content = (
    <Row style={[styles.banner, { backgroundColor }]}>
      {!isLargeText && <Icon icon={icon} size={18} color={foreground} />}
      <Row isWrapping={isLargeText} isSpread style={styles.body}>
        {/* Padding on the Text itself would reveal the line after numberOfLines. */}
        <View style={styles.messageArea}>
          <Text
            weight="semibold"
            color={foreground}
            numberOfLines={onPress && maxLineCount}
            style={styles.message}
          >
            {message}
          </Text>
        </View>
        {action && <TextButton {...action} color={ACTION_COLORS[tone] ?? foreground} />}
      </Row>
      {note !== undefined && <Text color={foreground}>{note}</Text>}
      {onPress && <Icon icon={ChevronRight} size={18} color={foreground} />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  body: { flexGrow: 1, flexShrink: 1, rowGap: 0 },
  messageArea: { flexShrink: 1, paddingVertical: SPACING.sm },
  message: { fontSize: 14, lineHeight: 18 },
});
