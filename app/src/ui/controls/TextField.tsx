import { useState, type ComponentProps, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '../primitives/Text';
import { createThemedStyles, useTheme } from '../theme/themeContext';
import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';

/** A text input in the theme's font and colours, without a frame. */
export function ThemedTextInput({ style, ...props }: ComponentProps<typeof TextInput>): ReactElement {
  const { name, colors } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      keyboardAppearance={name}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.action}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, style]}
    />
  );
}

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = errorMessage !== undefined;
  return (
    <View style={styles.field}>
      <Text variant="detail" weight="semibold" color="secondary" aria-hidden>
        {label}
      </Text>
      <ThemedTextInput
        aria-label={label}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.frame, isFocused && styles.focusedFrame, isInvalid && styles.invalidFrame]}
      />
      {isInvalid && (
        <Text role="alert" aria-live="polite" variant="detail" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A lineHeight would shift the text of a single-line input off centre on iOS.
  input: {
    minHeight: SIZE.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILY.regular,
    fontSize: TYPOGRAPHY.destination.fontSize,
    color: colors.text,
  },
  field: { gap: 6 },
  frame: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focusedFrame: { borderColor: colors.action },
  invalidFrame: { borderColor: colors.danger },
}));
