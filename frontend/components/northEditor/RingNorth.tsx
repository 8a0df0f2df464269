import { createManualNorth } from "@roomrose/core/north/manualNorth";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useHasTallSidePanel } from "../../hooks/layout/useHasTallSidePanel";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { SPACING } from "../../styles/theme";
import { ButtonRow, type ButtonSpec } from "../shared/controls/ButtonRow";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { Panel } from "../shared/panels/Panel";
import { PanelTitle } from "../shared/panels/PanelTitle";
import { AppText } from "../shared/text/AppText";
import { FontScaleLimit } from "../shared/text/FontScaleLimit";
import { AngleControls } from "./AngleControls";
import { CropButton } from "./CropButton";
import { MethodButtons } from "./MethodButtons";
import type { NorthMethod } from "./northMethod";
import { RingCanvas } from "./RingCanvas";
import { useRingRotation } from "./useRingRotation";

/** In a shorter window the hint is omitted, which leaves more height for the ring. */
const MIN_HINT_WINDOW_HEIGHT = 600;
const HINT = "Turn the ring until N points to true north.";

interface Props {
  header: ReactNode;
  layout: PlanLayout;
  north: NorthMeasurement | null;
  methods: readonly NorthMethod[];
  onChange: (north: NorthMeasurement) => void;
  onSelectMethod: (method: NorthMethod) => void;
  onConfirm: (north: NorthMeasurement) => unknown;
  onCrop?: () => void;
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
  onCrop,
}: Readonly<Props>): ReactNode {
  const { height } = useWindowDimensions();
  const hasHint = useIsWideLayout() || height >= MIN_HINT_WINDOW_HEIGHT;
  const hasTitle = useHasTallSidePanel();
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
      {onCrop && <CropButton onPress={onCrop} />}
      <Panel footer={<ButtonRow buttons={buttons} />}>
        <View style={hasTitle ? styles.spaciousContent : styles.compactContent}>
          {hasTitle && <PanelTitle title="Where is north?" subtitle={HINT} />}
          <FontScaleLimit>
            {hasHint && !hasTitle && (
              <AppText variant="caption" color="secondary" isCentred>
                {HINT}
              </AppText>
            )}
            <AngleControls angleDeg={angleDeg} rotation={rotation} onChange={setAngle} />
          </FontScaleLimit>
          <MethodButtons methods={methods} onSelect={onSelectMethod} />
        </View>
      </Panel>
    </CanvasScreen>
  );
}

const styles = StyleSheet.create({
  compactContent: { gap: SPACING.xs },
  spaciousContent: { gap: SPACING.xl, paddingBottom: SPACING.xs },
});
