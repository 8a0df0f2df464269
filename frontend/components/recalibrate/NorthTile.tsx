import { formatBearing } from "@roomrose/core/compass/bearing";
import { describeNorthSource } from "@roomrose/core/north/describeNorthSource";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";

/** The icons are the key to the dashed and solid lines on the plan. */
const APPEARANCES = {
  saved: { label: "Saved", icon: "dots-horizontal", color: "secondary" },
  new: { label: "New", icon: "minus-thick", color: "action" },
} as const;

interface Props {
  kind: keyof typeof APPEARANCES;
  north: NorthMeasurement;
}

export function NorthTile({ kind, north }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { label, icon, color } = APPEARANCES[kind];
  const angle = formatBearing(north.planNorthAngleDeg);
  const source = describeNorthSource(north);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} north: ${angle}, ${source}`}
      style={styles.tile}
    >
      <Row>
        <Icon name={icon} color={color} size={18} />
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </Row>
      <AppText variant="headline">{angle}</AppText>
      <AppText variant="caption" color="secondary">
        {source}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignSelf: "stretch",
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
