import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/fontScale';
import { useToneColors } from '../theme/surfaceContext';
import type { Tone } from '../theme/themes';
import { RADIUS, SPACING } from '../theme/tokens';

interface CalloutProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Exclude<Tone, 'primary' | 'inverse'>;
  /** Controls under the message. Use either these or `onPress`. */
  children?: ReactNode;
  /** Makes the whole callout a button with a chevron. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The main message of a screen, such as "Get off at the next stop". A `Banner` is the slim form. */
export function Callout({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
  onPress,
  style,
}: CalloutProps): ReactElement {
  const { foreground, backgroundColor } = useToneColors(tone);
  const isLargeText = useIsLargeText();
  const isHighlighted = tone === 'highlight';
  const content = (
    <Row gap={SPACING.md} style={[styles.callout, { backgroundColor }, style]}>
      {!isLargeText && <Icon icon={icon} size={26} color={foreground} />}
      <View style={styles.body}>
        <View accessible aria-live="polite">
          <Text variant="destination" weight="bold" color={isHighlighted ? foreground : 'text'}>
            {title}
          </Text>
          {message !== undefined && <Text color={isHighlighted ? foreground : 'secondary'}>{message}</Text>}
        </View>
        {children}
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color={foreground} />
        </View>
      )}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: SPACING.gutter, paddingVertical: 14, borderRadius: RADIUS.card },
  body: { flex: 1 },
  chevron: { marginHorizontal: -SPACING.sm },
});
