import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";
import { useAnnouncement } from "../../hooks/interaction/useAnnouncement";
import type { ImportProgress } from "../../lib/import/importTask";
import { useTheme } from "../../styles/theme";
import { Button } from "../shared/controls/Button";
import { StatusView } from "../shared/feedback/StatusView";
import { Page } from "../shared/pages/Page";

const STAGE_LABELS: Record<ImportProgress["stage"], string> = {
  reading: "Reading the file…",
  rendering: "Preparing the picture…",
  tracing: "Finding the walls…",
};

interface Props {
  header: ReactNode;
  progress: ImportProgress;
  onCancel: () => void;
}

export function ProgressStep({
  header,
  progress: { stage, ratio },
  onCancel,
}: Readonly<Props>): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(STAGE_LABELS[stage]);
  return (
    <Page header={header}>
      <StatusView icon="floor-plan" title="Opening your plan" message={STAGE_LABELS[stage]}>
        <View
          accessible
          role="progressbar"
          aria-label={STAGE_LABELS[stage]}
          aria-valuenow={ratio === undefined ? undefined : Math.round(ratio * 100)}
        >
          {/* An empty bar that may not move would look frozen. */}
          {ratio === undefined && isMotionReduced ? (
            <ActivityIndicator aria-hidden color={colors.action} />
          ) : (
            <Bar
              progress={ratio}
              indeterminate={ratio === undefined}
              width={null}
              borderWidth={0}
              color={colors.action}
              unfilledColor={colors.border}
            />
          )}
        </View>
        <Button label="Cancel" variant="text" onPress={onCancel} />
      </StatusView>
    </Page>
  );
}
