import { addPoints, scalePoint, type Point } from "@roomrose/core/geometry/point";
import type { Quad } from "@roomrose/core/imaging/quad";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../shared/controls/Chip";
import { IconButton } from "../shared/controls/IconButton";
import { Row } from "../shared/layout/Row";
import { FontScaleLimit } from "../shared/text/FontScaleLimit";

const CORNER_NAMES = ["Top left", "Top right", "Bottom right", "Bottom left"];

const DIRECTIONS = [
  { name: "left", vector: { x: -1, y: 0 } },
  { name: "up", vector: { x: 0, y: -1 } },
  { name: "down", vector: { x: 0, y: 1 } },
  { name: "right", vector: { x: 1, y: 0 } },
] as const;

export interface CornerEditing {
  /** Normalised to the picture. */
  corners: Quad;
  selectedIndex: number;
  onSelect: (cornerIndex: number) => void;
  /** Returns `corners` with one corner moved as close to `target` as is allowed. */
  moveCorner: (corners: Quad, cornerIndex: number, target: Point) => Quad;
  onChange: (corners: Quad) => void;
}

interface Props extends CornerEditing {
  /** How far one press moves the corner, as a share of the picture. */
  stepRatio: number;
}

/** The buttons that do what dragging a corner does. */
export function CornerControls({
  corners,
  selectedIndex,
  stepRatio,
  onSelect,
  moveCorner,
  onChange,
}: Readonly<Props>): ReactNode {
  function nudgeCorner(direction: Point): void {
    const target = addPoints(corners[selectedIndex], scalePoint(direction, stepRatio));
    onChange(moveCorner(corners, selectedIndex, target));
  }

  return (
    <Row canWrap style={styles.row}>
      <FontScaleLimit>
        <Chip
          label="Next corner"
          accessibilityLabel={`Next corner. ${CORNER_NAMES[selectedIndex]} is selected`}
          onPress={() => onSelect((selectedIndex + 1) % corners.length)}
        />
      </FontScaleLimit>
      <Row style={styles.arrows}>
        {DIRECTIONS.map(({ name, vector }) => (
          <IconButton
            key={name}
            icon={`arrow-${name}`}
            label={`Move corner ${name}`}
            variant="filled"
            onPress={() => nudgeCorner(vector)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between" },
  arrows: { flexGrow: 1, maxWidth: 208, justifyContent: "space-between", columnGap: 0 },
});
