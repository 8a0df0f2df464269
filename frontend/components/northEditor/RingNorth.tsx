import { createManualNorth } from "@roomrose/core/north/manualNorth";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { SPACING } from "../../styles/theme";
import { AppText } from "../shared/AppText";
import { ButtonRow, type ButtonSpec } from "../shared/ButtonRow";
import { CanvasScreen } from "../shared/CanvasScreen";
import { Chip } from "../shared/Chip";
import { FontScaleLimit } from "../shared/FontScaleLimit";
import { Panel } from "../shared/Panel";
import { Row } from "../shared/Row";
import { AngleControls } from "./AngleControls";
import type { NorthMethod } from "./northMethod";
import { RingCanvas } from "./RingCanvas";
import { useRingRotation } from "./useRingRotation";

// On a smaller screen the hint and the chips' icons give way, which leaves more for the ring.
const MIN_HINT_WINDOW_HEIGHT = 600;
const MIN_CHIP_ICON_WINDOW_WIDTH = 390;

interface Props {
  header: ReactNode;
  layout: PlanLayout;
  north: NorthMeasurement | null;
  methods: readonly NorthMethod[];
  onChange: (north: NorthMeasurement) => void;
  onSelectMethod: (method: NorthMethod) => void;
  onConfirm: (north: NorthMeasurement) => unknown;
}

/** The plan under a ring that the user turns. */
export function RingNorth({
  header,
  layout,
  north,
  methods,
  onChange,
  onSelectMethod,
  onConfirm,
}: Readonly<Props>): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const hasHint = isWide || height / fontScale >= MIN_HINT_WINDOW_HEIGHT;
  const hasChipIcons = !isWide && width / fontScale >= MIN_CHIP_ICON_WINDOW_WIDTH;
  const angleDeg = north?.planNorthAngleDeg ?? null;
  const setAngle = (nextAngleDeg: number): void => onChange(createManualNorth(nextAngleDeg));
  const rotation = useRingRotation(angleDeg ?? 0, setAngle);

  const buttons: ButtonSpec[] = [
    ...(north ? [] : [{ label: "North is up", onPress: () => setAngle(0) }]),
    { label: "Use this north", isDisabled: !north, onPress: () => north && onConfirm(north) },
  ];
  return (
    <CanvasScreen header={header}>
      <RingCanvas layout={layout} angleDeg={angleDeg ?? 0} rotation={rotation} />
      <Panel footer={<ButtonRow buttons={buttons} />}>
        <View style={styles.content}>
          {hasHint && (
            <AppText variant="caption" color="secondary" isCentred>
              Turn the ring until N points to true north.
            </AppText>
          )}
          <FontScaleLimit>
            <AngleControls angleDeg={angleDeg} rotation={rotation} onChange={setAngle} />
          </FontScaleLimit>
          <Row canWrap style={styles.methods}>
            {methods.map((method) => (
              <Chip
                key={method.label}
                label={method.label}
                icon={hasChipIcons ? method.icon : undefined}
                onPress={() => onSelectMethod(method)}
              />
            ))}
          </Row>
        </View>
      </Panel>
    </CanvasScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
  methods: { justifyContent: "center" },
});
