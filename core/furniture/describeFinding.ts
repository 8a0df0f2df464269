import { getRayPoint } from "../geometry/ray";
import { getRegionName } from "../plan/describeRegion";
import { getElementName, getRegionElements } from "../plan/elements";
import type { PlanLayout } from "../plan/layout";
import type { PlanElement } from "../plan/planSchema";
import { findRoomIdAt } from "../plan/roomLookup";
import type { LengthUnit } from "../settings/settingsSchema";
import { capitalizeText } from "../text/format";
import { formatLength } from "../units/length";
import { getKindNoun, getOtherItemNoun } from "./catalogue";
import type { FurnitureKind } from "./furnitureSchema";
import type { AlignmentFinding, CornerFinding, Finding } from "./rules/finding";

export interface FindingText {
  readonly text: string;
  /** Null for a favourable finding. */
  readonly remedy: string | null;
}

const SEAT_NAMES: Record<FurnitureKind, string> = {
  bed: "the bed",
  desk: "the desk chair",
  sofa: "the sofa",
  chair: "the chair",
  diningTable: "a dining chair",
  stove: "the stove",
};

/**
 * The user's label, or else "the door", "Door 2" when the room `roomId` has several, or
 * "the Study door" when it was marked on that neighbouring room.
 */
function getOpeningName(
  opening: PlanElement,
  { plan, elements }: PlanLayout,
  roomId: string | null,
): string {
  if (opening.label !== null) return opening.label;
  if (opening.roomId !== roomId) {
    return `the ${opening.roomId === null ? "outer" : getRegionName(plan, opening.roomId)} ${opening.type}`;
  }
  const siblings = getRegionElements(elements, roomId, opening.type).filter(
    ({ isCupboardDoor }) => !isCupboardDoor,
  );
  return siblings.length > 1 ? getElementName(opening, elements) : `the ${opening.type}`;
}

/** To the nearest 10 cm, which is as exact as a plan of furniture is. */
export function formatDistance(distanceM: number, unit: LengthUnit): string {
  return formatLength(Math.max(0.1, Number(distanceM.toFixed(1))), unit);
}

function describeCorner({ item, table, line }: CornerFinding, unit: LengthUnit): FindingText {
  const aim = `points at ${SEAT_NAMES[item.kind]}, ${formatDistance(line.length, unit)} away.`;
  if (!table) {
    return {
      text: `A sharp corner ${aim}`,
      remedy: `Move the ${getKindNoun(item.kind)} aside, or soften the corner with a tall plant.`,
    };
  }
  return {
    text: `A corner of ${getOtherItemNoun(table, item)} ${aim}`,
    remedy: "Shift either piece a little, or cover the corner with a cloth.",
  };
}

function describeAlignment(
  { door, opposite, line }: AlignmentFinding,
  layout: PlanLayout,
): FindingText {
  const roomId = findRoomIdAt(layout.plan, getRayPoint(line, line.length / 2));
  const sentence = `${getOpeningName(door, layout, roomId)} is in line with ${getOpeningName(opposite, layout, roomId)}.`;
  const standaloneSentence = door.label === null ? capitalizeText(sentence) : sentence;
  return {
    text:
      roomId === null ? standaloneSentence : `${getRegionName(layout.plan, roomId)}: ${sentence}`,
    remedy:
      opposite.type === "window"
        ? "Hang a curtain or a blind, or stand a screen or a plant between them."
        : "Keep one of them closed, or stand a screen or a plant between them.",
  };
}

/** One sentence that explains `finding`, and a practical remedy for a drawback. */
export function describeFinding(
  finding: Finding,
  layout: PlanLayout,
  unit: LengthUnit,
): FindingText {
  if (finding.type === "alignedOpenings") return describeAlignment(finding, layout);
  const { kind, centre } = finding.item;
  const noun = getKindNoun(kind);
  const back = kind === "bed" ? "the headboard" : SEAT_NAMES[kind];
  const getDoorName = (door: PlanElement): string =>
    getOpeningName(door, layout, findRoomIdAt(layout.plan, centre));

  switch (finding.type) {
    case "sharpCorner":
      return describeCorner(finding, unit);
    case "doorLine":
      return {
        text: `The ${noun} is in line with ${getDoorName(finding.door)}.`,
        remedy: "Move it to one side, or stand a screen between them.",
      };
    case "doorBehind":
      return {
        text: `Your back is to ${getDoorName(finding.door)}.`,
        remedy: `Turn the ${noun} to face the room, or stand a screen behind you.`,
      };
    case "doorHidden":
      return {
        text: `You can't see ${getDoorName(finding.door)} from the ${noun}.`,
        remedy: "Turn it towards the door, or hang a mirror that shows the door.",
      };
    case "windowBehind":
      return {
        text: `A window is behind ${back}.`,
        remedy:
          kind === "stove"
            ? "Move it to a solid wall, or keep that window shut while you cook."
            : `Move the ${noun} to a solid wall, or hang a heavy curtain.`,
      };
    case "noBacking":
      return {
        text: `There is no solid wall behind ${back}.`,
        remedy:
          kind === "stove"
            ? "Move it to a wall, or fit a raised splashback behind it."
            : "Back it onto a wall, or stand a solid cabinet behind it.",
      };
    case "solidBacking":
      return { text: `Solid wall behind ${back}.`, remedy: null };
    case "commanding":
      return {
        text: `Commanding position: you see ${getDoorName(finding.door)} without being in its line.`,
        remedy: null,
      };
  }
}
