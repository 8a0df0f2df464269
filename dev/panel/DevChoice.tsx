import { Chip } from "@roomrose/frontend/components/shared/controls/Chip";
import { Row } from "@roomrose/frontend/components/shared/layout/Row";
import { AppText } from "@roomrose/frontend/components/shared/text/AppText";
import type { ReactNode } from "react";
import { View } from "react-native";

interface Props<Value extends string> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function DevChoice<Value extends string>({
  label,
  values,
  value,
  onChange,
}: Readonly<Props<Value>>): ReactNode {
  return (
    <View>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <Row canWrap role="radiogroup" aria-label={label}>
        {values.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </View>
  );
}
