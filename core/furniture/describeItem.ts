import { doBoxesOverlap, expandBox } from "../geometry/box";
import { doesRayHitBox } from "../geometry/ray";
import { hasRealScale } from "../plan/imagePlacement";
import type { PlanLayout } from "../plan/layout";
import type { LengthUnit } from "../settings/settingsSchema";
import { getKindNoun, getOtherItemNoun } from "./catalogue";
import { describeFinding, type FindingText } from "./describeFinding";
import { getItemFindings, isCornerFinding } from "./findings";
import { getFootprint } from "./footprint";
import type { FurnitureItem } from "./furnitureSchema";
import { getDoorClearances, isOutsideRoom, OVERLAP_TOLERANCE_M } from "./placement";
import { getSurroundings, type RoomModel } from "./room/roomModel";
import type { Finding } from "./rules/finding";

/** Says why the rules cannot be applied to `item`, or returns null when they can. */
function describeMissingInput(
  { plan }: PlanLayout,
  item: FurnitureItem,
  room: RoomModel,
): FindingText | null {
  if (!hasRealScale(plan)) {
    return { text: "This plan has no scale.", remedy: "Set one to check this piece." };
  }
  if (room.outline.length === 0) {
    return {
      text: "No walls are traced here.",
      remedy: "Trace them in Edit to check corners, doors and windows.",
    };
  }
  if (!isOutsideRoom(item, room)) return null;
  return {
    text: `The ${getKindNoun(item.kind)} is outside the room.`,
    remedy: "Move it inside to check it.",
  };
}

function describeCollision(
  item: FurnitureItem,
  { walls, doors, pieces, fixedObjects }: RoomModel,
): FindingText | null {
  const subject = `The ${getKindNoun(item.kind)}`;
  const remedy = "Move it, turn it or make it smaller.";
  const box = expandBox(getFootprint(item), -OVERLAP_TOLERANCE_M);
  if (walls.some((wall) => doesRayHitBox(wall, box))) {
    return { text: `${subject} goes through a wall.`, remedy };
  }
  const other = pieces.find(({ footprint }) => doBoxesOverlap(footprint, box));
  if (other) return { text: `${subject} overlaps ${getOtherItemNoun(other.item, item)}.`, remedy };
  const fixedObject = fixedObjects.find(({ footprint }) => doBoxesOverlap(footprint, box));
  if (fixedObject) return { text: `${subject} overlaps ${fixedObject.noun}.`, remedy };
  const isBlockingDoor = getDoorClearances(doors).some((clearance) =>
    doBoxesOverlap(clearance, box),
  );
  return isBlockingDoor ? { text: `${subject} is in the way of a door.`, remedy } : null;
}

/** Everything to say about where `item` stands: at least one line, with drawbacks first. */
export function describeItem(
  layout: PlanLayout,
  item: FurnitureItem,
  unit: LengthUnit,
  isIncluded: (finding: Finding) => boolean = () => true,
): FindingText[] {
  const room = getSurroundings(layout, item);
  const findings = getItemFindings(layout, item).filter(isIncluded);
  const missingInput = describeMissingInput(layout, item, room);
  const isClearOfCorners = !missingInput && !findings.some(isCornerFinding);
  const lines = [
    missingInput ?? describeCollision(item, room),
    ...findings.map((finding) => describeFinding(finding, layout, unit)),
    isClearOfCorners
      ? { text: `No sharp corner points at the ${getKindNoun(item.kind)}.`, remedy: null }
      : null,
  ].filter((line) => line !== null);
  // Two corners of one table can give the same sentence.
  return [...new Map(lines.map((line) => [line.text, line])).values()];
}
