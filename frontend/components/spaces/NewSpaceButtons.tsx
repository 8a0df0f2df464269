import { useNavigation } from "@react-navigation/native";
import { canCreateSpace } from "@roomrose/core/space/tiers";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { AppNavigation } from "../../app/navigation/routes";
import { useTier } from "../../hooks/stores/useTier";
import { Button } from "../shared/controls/Button";

export function NewSpaceButtons({ spaceCount }: Readonly<{ spaceCount: number }>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const tier = useTier();

  function startSpace(name: "Scan" | "Import"): void {
    if (canCreateSpace(tier, spaceCount)) navigation.navigate(name);
    else navigation.navigate("Paywall", { feature: "multipleSpaces", destination: { name } });
  }

  return (
    <>
      <Button
        label="Scan room"
        icon="cube-scan"
        onPress={() => startSpace("Scan")}
        style={styles.button}
      />
      <Button
        label="Import plan"
        icon="floor-plan"
        variant="secondary"
        onPress={() => startSpace("Import")}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
