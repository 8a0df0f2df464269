import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { usePageThumbnail } from "../../hooks/queries/importQueries";
import type { PlanSource } from "../../lib/import/loadSource";
import { createThemedStyles, RADII, SPACING, useTheme } from "../../styles/theme";
import { Touchable } from "../shared/controls/Touchable";
import { AppText } from "../shared/text/AppText";

interface Props {
  source: PlanSource;
  pageNumber: number;
  onPress: () => void;
}

export function PageCard({ source, pageNumber, onPress }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const thumbnail = usePageThumbnail(source, pageNumber);
  const label = `Page ${pageNumber}`;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.card}>
      <View style={styles.thumbnail}>
        {thumbnail.isPending && <ActivityIndicator aria-hidden color={colors.action} />}
        {thumbnail.isError && <AppText color="secondary">No preview</AppText>}
        {thumbnail.isSuccess && (
          <Image
            source={thumbnail.data}
            accessibilityLabel=""
            contentFit="contain"
            cachePolicy="none"
            recyclingKey={label}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <AppText variant="label" isCentred>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    margin: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.inset,
    borderWidth: SPACING.sm,
    borderColor: colors.chip,
    backgroundColor: colors.chip,
  },
}));
