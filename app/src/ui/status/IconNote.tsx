import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { InlineIcon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { useFontScale } from '../theme/fontScale';
import type { ColorName } from '../theme/themes';
import { TYPOGRAPHY, type FontWeight } from '../theme/tokens';

interface IconNoteProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  weight?: FontWeight;
  style?: StyleProp<ViewStyle>;
}

/** Detail text with an icon beside its first line. */
export function IconNote({ icon, text, color = 'secondary', weight, style }: IconNoteProps): ReactElement {
  const lineHeight = TYPOGRAPHY.detail.lineHeight * useFontScale();
  return (
    <Row gap={6} style={[styles.note, style]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <InlineIcon icon={icon} size={14} color={color} />
      </View>
      <Text variant="detail" color={color} weight={weight} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', maxWidth: '100%' },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
