import { useFocusEffect } from "@react-navigation/native";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { isConflictCopy } from "@roomrose/core/sync/conflict";
import { useCallback, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useRuntime } from "../../hooks/useRuntime";
import { SIZES } from "../../styles/theme";
import { Banner } from "../shared/Banner";
import { IconButton } from "../shared/IconButton";

const WINNER_MESSAGE =
  "Two devices changed this space, so this is the newest version and the other is in your list as a copy.";
const COPY_MESSAGE =
  "This space was edited on one device while another changed or deleted it, so the edit was kept as this copy.";

export function ConflictBanner({ document }: Readonly<{ document: SpaceDocument }>): ReactNode {
  const { library } = useRuntime();
  const spaceId = document.space.id;
  const hasConflict = document.space.syncState === "conflict";

  const dismissConflict = useCallback(() => {
    library.dismissConflict(spaceId).catch((error: unknown) => {
      console.warn(`Failed to dismiss the conflict of space ${spaceId}`, error);
    });
  }, [library, spaceId]);

  // Leaving the screen also counts as having seen the explanation.
  useFocusEffect(
    useCallback(() => (hasConflict ? dismissConflict : undefined), [hasConflict, dismissConflict]),
  );

  if (!hasConflict) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="info"
        icon="call-split"
        message={isConflictCopy(document) ? COPY_MESSAGE : WINNER_MESSAGE}
      >
        <IconButton icon="close" label="Dismiss" variant="plain" onPress={dismissConflict} />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: "100%", maxWidth: SIZES.readableWidth } });
