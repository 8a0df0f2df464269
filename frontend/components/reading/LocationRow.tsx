import type { MountainReference } from "@roomrose/core/reading/readingTypes";
import type { ReactNode } from "react";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import { Touchable } from "../shared/controls/Touchable";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";

interface Props {
  location: MountainReference;
  onSelectMountain: (mountainIndex: number) => void;
}

export function LocationRow({ location, onSelectMountain }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onSelectMountain(location.mountain.index)} style={styles.row}>
      <Icon name="map-marker-outline" size={19} color="secondary" />
      <AppText variant="label" style={styles.text}>
        {location.text}
      </AppText>
      <Icon name="chevron-right" color="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  text: { flex: 1 },
}));
