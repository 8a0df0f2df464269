import type { ReactNode } from "react";
import { TextInput, View } from "react-native";
import { createThemedStyles, RADII, SIZES, SPACING, useTheme } from "../../styles/theme";
import { getMaxFontScale, TEXT_STYLES } from "../../styles/typography";
import { IconButton } from "../shared/controls/IconButton";
import { Icon } from "../shared/text/Icon";

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Search"
        placeholder="Search by name"
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={getMaxFontScale("lead")}
        returnKeyType="search"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon isFixedSize name="magnify" color="secondary" />
      </View>
      {query !== "" && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label="Clear"
            variant="plain"
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { justifyContent: "center" },
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.touchTarget,
    borderRadius: RADII.round,
    backgroundColor: colors.chip,
    outlineColor: colors.selection,
    color: colors.text,
    fontFamily: TEXT_STYLES.lead.fontFamily,
    fontSize: TEXT_STYLES.lead.fontSize,
  },
  icon: { position: "absolute", left: SPACING.md, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 0 },
}));
