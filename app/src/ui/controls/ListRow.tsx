import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSpokenParts } from '../../i18n/formatters';
import { Icon } from '../primitives/Icon';
import { IconDisc } from '../primitives/IconDisc';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/fontScale';
import type { Tone } from '../theme/themes';
import { SIZE, SPACING } from '../theme/tokens';

/** Where the text of a row with an icon starts; dividers between such rows start there too. */
export function useListRowTextInset(): number {
  return SPACING.gutter + (useIsLargeText() ? 0 : SIZE.compactControl + SPACING.md);
}

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

interface ListRowProps extends RowContent, TouchableProps {
  value?: string;
  isDestructive?: boolean;
  iconTone?: Tone;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  isDestructive,
  iconTone = isDestructive ? 'danger' : 'neutral',
  trailing = <Icon icon={ChevronRight} size={18} color="secondary" />,
  ...props
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const label = formatSpokenParts([title, value, subtitle]);
  return (
    <Touchable feedback="highlight" aria-label={label} {...props}>
      <Row gap={SPACING.md} style={styles.row}>
        {icon && !isLargeText && <IconDisc icon={icon} tone={iconTone} />}
        <View style={styles.text}>
          <Row isWrapping isSpread>
            <Text
              variant="destination"
              weight="regular"
              color={isDestructive ? 'danger' : 'text'}
              style={styles.title}
            >
              {title}
            </Text>
            {value !== undefined && <Text color="secondary">{value}</Text>}
          </Row>
          {subtitle !== undefined && (
            <Text variant="detail" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </Row>
    </Touchable>
  );
}

export function RadioRow({
  isSelected,
  ...props
}: RowContent & { isSelected: boolean; onPress: () => void }): ReactElement {
  const checkMark = isSelected ? <Icon icon={Check} color="action" /> : null;
  return <ListRow {...props} role="radio" aria-checked={isSelected} trailing={checkMark} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  title: { flexShrink: 1 },
});
