import { useNavigation } from "@react-navigation/native";
import type { Space } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { AppNavigation } from "../../app/navigation/routes";
import { useCanUseFeature } from "../../hooks/stores/useTier";
import { SPACING } from "../../styles/theme";
import { ActionButton } from "../shared/controls/ActionButton";
import { Row } from "../shared/layout/Row";

interface Props {
  space: Space;
  roomId: string | null;
}

export function ViewerActions({ space, roomId }: Readonly<Props>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const canExport = useCanUseFeature("export");
  const spaceId = space.id;

  function openExport(): void {
    const params = { spaceId, roomId };
    if (canExport) navigation.navigate("Export", params);
    else {
      navigation.navigate("Paywall", {
        feature: "export",
        destination: { name: "Export", params },
      });
    }
  }

  return (
    <Row canWrap style={styles.row}>
      <ActionButton
        icon="compass-outline"
        label="Recalibrate"
        onPress={() => navigation.navigate("Recalibrate", { spaceId })}
      />
      {space.source === "scan" && (
        <ActionButton
          icon="camera-outline"
          label="Live"
          onPress={() => navigation.navigate("Live", { spaceId })}
        />
      )}
      <ActionButton
        icon="bed-outline"
        label="Furniture"
        onPress={() => navigation.navigate("Furniture", { spaceId, roomId })}
      />
      <ActionButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => navigation.navigate("Editor", { spaceId })}
      />
      <ActionButton icon="export-variant" label="Export" onPress={openExport} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", columnGap: 0, rowGap: SPACING.sm },
});
