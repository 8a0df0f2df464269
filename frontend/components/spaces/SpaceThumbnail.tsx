import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFileUri } from "../../hooks/queries/fileQueries";
import type { SpaceSummary } from "../../lib/storage/spaceRepository";
import { createThemedStyles, RADII } from "../../styles/theme";
import { Icon } from "../shared/Icon";

export function SpaceThumbnail({ summary }: Readonly<{ summary: SpaceSummary }>): ReactNode {
  const styles = useStyles();
  const thumbnailUri = useFileUri(summary.thumbnailPath);
  const imageUri = useFileUri(summary.untracedImagePath);
  return (
    <View aria-hidden style={styles.tile}>
      {imageUri && <Image source={imageUri} recyclingKey={imageUri} style={styles.planImage} />}
      {thumbnailUri ? (
        <Image source={thumbnailUri} recyclingKey={thumbnailUri} style={styles.ring} />
      ) : (
        <Icon name="floor-plan" size={32} color="brass" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 88,
    height: 88,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.inset,
    backgroundColor: colors.inset,
  },
  ring: { width: 84, height: 84 },
  planImage: { position: "absolute", width: 60, height: 60, borderRadius: RADII.round },
}));
