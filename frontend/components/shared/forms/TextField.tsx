import { useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { createThemedStyles, RADII, SIZES, SPACING, useTheme } from "../../../styles/theme";
import { FONT_FAMILIES, getMaxFontScale } from "../../../styles/typography";
import { AppText } from "../text/AppText";
import { FieldError } from "./FieldError";

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A keypad with digits, signs, unit letters and quotes. Android falls back to its full keyboard. */
export const MEASUREMENT_INPUT_PROPS: TextInputProps = {
  keyboardType: "numbers-and-punctuation",
  autoCapitalize: "none",
  autoCorrect: false,
};

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Readonly<TextFieldProps>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={getMaxFontScale("lead")}
        placeholderTextColor={colors.secondary}
        style={[
          styles.input,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.sans,
    fontSize: 16,
  },
  focused: {
    borderColor: colors.selection,
    outlineColor: colors.selection,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
