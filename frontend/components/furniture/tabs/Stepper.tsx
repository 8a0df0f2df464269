import type { NumberFieldSchema } from "@roomrose/core/units/textInput";
import { useState, type ReactNode } from "react";
import { useChangeAnnouncement } from "../../../hooks/interaction/useAnnouncement";
import { useIsLargeText } from "../../../hooks/layout/useIsLargeText";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../../styles/theme";
import { IconButton } from "../../shared/controls/IconButton";
import { Touchable } from "../../shared/controls/Touchable";
import { InputDialog } from "../../shared/dialogs/InputDialog";
import { MEASUREMENT_INPUT_PROPS } from "../../shared/forms/TextField";
import { Row } from "../../shared/layout/Row";
import { AppText } from "../../shared/text/AppText";
import type { IconName } from "../../shared/text/Icon";

interface StepButton {
  readonly icon: IconName;
  readonly label: string;
}

interface Props {
  label: string;
  value: number;
  valueText: string;
  step: number;
  decrease: StepButton;
  increase: StepButton;
  /** Parses a typed value. */
  schema: NumberFieldSchema;
  onChange: (value: number) => void;
}

/** A number between two step buttons. A press on the number opens a dialog to type it. */
export function Stepper({
  label,
  value,
  valueText,
  step,
  decrease,
  increase,
  schema,
  onChange,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isTyping, setIsTyping] = useState(false);
  useChangeAnnouncement(`${label} ${valueText}`);

  function submitValue(typedValue: number): void {
    onChange(typedValue);
    setIsTyping(false);
  }

  return (
    <Row canWrap>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <Row>
        <IconButton {...decrease} variant="filled" onPress={() => onChange(value - step)} />
        <Touchable
          aria-label={`${label} ${valueText}`}
          onPress={() => setIsTyping(true)}
          style={[styles.value, isLargeText && styles.wideValue]}
        >
          <AppText variant="subtitle" isCentred style={styles.figures}>
            {valueText}
          </AppText>
        </Touchable>
        <IconButton {...increase} variant="filled" onPress={() => onChange(value + step)} />
      </Row>
      {isTyping && (
        <InputDialog
          title={`Set the ${label.toLowerCase()}`}
          field={{ ...MEASUREMENT_INPUT_PROPS, label }}
          schema={schema}
          initialText={valueText}
          submitLabel="Set"
          onSubmit={submitValue}
          onCancel={() => setIsTyping(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { flexGrow: 1 },
  value: {
    minWidth: 92,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  wideValue: { minWidth: 124 },
  figures: { fontVariant: ["tabular-nums"] },
}));
