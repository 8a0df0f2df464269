import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "../text/AppText";

interface Props {
  label: string;
  detail?: string;
  style: StyleProp<ViewStyle>;
}

/** The label of a row, above its optional detail. */
export function RowText({ label, detail, style }: Readonly<Props>): ReactNode {
  return (
    <View style={style}>
      <AppText variant="subtitle">{label}</AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}
