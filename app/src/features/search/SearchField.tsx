import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  createThemedStyles,
  Icon,
  IconButton,
  RADIUS,
  Row,
  SPACING,
  TextButton,
  ThemedTextInput,
  useIsLargeText,
} from '../../ui';

interface SearchFieldProps {
  placeholder: string;
  /** For large text. Default: `placeholder`. */
  shortPlaceholder?: string;
  text: string;
  onChangeText: (text: string) => void;
  onCancel: () => void;
}

export function SearchField({
  placeholder,
  shortPlaceholder = placeholder,
  text,
  onChangeText,
  onCancel,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  // Clearing the text brings back a keyboard that scrolling has dismissed.
  useEffect(() => {
    if (text === '') inputRef.current?.focus();
  }, [text]);

  return (
    <Row gap={SPACING.md} style={[styles.header, isStacked && styles.stackedHeader]}>
      <Row style={styles.field}>
        <Icon icon={Search} color="secondary" />
        <ThemedTextInput
          ref={inputRef}
          role="searchbox"
          aria-label={placeholder}
          placeholder={isStacked ? shortPlaceholder : placeholder}
          value={text}
          onChangeText={onChangeText}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            variant="plain"
            icon={CircleX}
            color="secondary"
            label={t('search.clearText')}
            onPress={() => onChangeText('')}
          />
        )}
      </Row>
      <TextButton label={t('general.cancel')} onPress={onCancel} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  stackedHeader: { flexDirection: 'column-reverse', alignItems: 'stretch' },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: 14,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.fill,
  },
  input: { flexGrow: 1, width: 0 },
}));
