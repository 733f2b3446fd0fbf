import { useContext, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  getMaxFontScale,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from '../theme';
import { IsInSheetContext } from './layoutContexts';
import { SheetTextInput } from './SheetTextInput';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
}

/** A text box without a visible label. Inside a `Sheet`, it lifts the sheet above the keyboard. */
export const Input = ({
  label,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const InputComponent = useContext(IsInSheetContext)
    ? SheetTextInput
    : TextInput;

  return (
    <InputComponent
      aria-label={label}
      placeholderTextColor={colors.text3}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      {...props}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
};

const useStyles = createThemedStyles(({ colors, typography }) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.text3,
    backgroundColor: colors.bg,
    color: colors.text,
    // No `lineHeight`: iOS would draw a single line off center.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.loss },
}));
