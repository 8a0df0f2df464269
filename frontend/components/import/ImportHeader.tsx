import type { ReactNode } from "react";
import { View } from "react-native";
import type { ImportState } from "../../lib/import/importSteps";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import { Banner } from "../shared/feedback/Banner";
import { ScreenHeader } from "../shared/pages/ScreenHeader";

/** Adjusting opens from the north step and shares its number, so that progress does not go back. */
const STEPS: Record<ImportState["step"], { title: string; stepNumber: number }> = {
  source: { title: "Import plan", stepNumber: 1 },
  page: { title: "Choose a page", stepNumber: 1 },
  straighten: { title: "Straighten", stepNumber: 1 },
  adjust: { title: "Adjust picture", stepNumber: 2 },
  adjustCorners: { title: "Straighten", stepNumber: 2 },
  north: { title: "Set north", stepNumber: 2 },
  trace: { title: "Trace", stepNumber: 3 },
  name: { title: "Name and save", stepNumber: 4 },
};
const STEP_NUMBERS = [1, 2, 3, 4];
const OPENING_FAILURE_TITLES: Partial<Record<ImportState["step"], string>> = {
  source: "Couldn't open this file",
  page: "Couldn't open this page",
};

export interface HeaderControls {
  actions?: ReactNode;
}

interface Props extends HeaderControls {
  step: ImportState["step"];
  failureCause: string | null;
  onBack: () => void;
}

export function ImportHeader({ step, failureCause, actions, onBack }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { title, stepNumber } = STEPS[step];
  const failureTitle = OPENING_FAILURE_TITLES[step] ?? "Couldn't adjust the picture";
  return (
    <ScreenHeader
      title={title}
      detail={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      actions={actions}
      onBack={onBack}
    >
      <View style={styles.steps}>
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.step, number <= stepNumber && styles.reachedStep]} />
        ))}
      </View>
      {failureCause !== null && (
        <View style={styles.failure}>
          <Banner tone="error" title={failureTitle} message={failureCause} />
        </View>
      )}
    </ScreenHeader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { width: 248, flexDirection: "row", gap: 6, marginTop: SPACING.sm, pointerEvents: "none" },
  step: { flex: 1, height: 4, borderRadius: RADII.round, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.action },
  failure: { width: "100%", maxWidth: SIZES.readableWidth, marginTop: SPACING.md },
}));
