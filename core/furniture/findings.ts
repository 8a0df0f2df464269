import { hasRealScale } from "../plan/imagePlacement";
import type { PlanLayout } from "../plan/layout";
import { getRegionIds } from "../plan/regions";
import type { FurnitureItem } from "./furnitureSchema";
import { getRegionItems } from "./itemRegion";
import { isOutsideRoom } from "./placement";
import { createPiece, type Piece } from "./room/piece";
import { getRoomModel, getSurroundings, type RoomModel } from "./room/roomModel";
import { applyRules } from "./rules/applyRules";
import { findAlignedOpenings } from "./rules/doorLines";
import {
  isDrawback,
  type AlignmentFinding,
  type CornerFinding,
  type Finding,
  type ItemFinding,
} from "./rules/finding";
import { findCornersAimedByPiece, findSharpCorners } from "./rules/sharpCorners";

type Rule = (piece: Piece, room: RoomModel) => ItemFinding[];

function checkItem(layout: PlanLayout, item: FurnitureItem, rules: readonly Rule[]): ItemFinding[] {
  const room = getSurroundings(layout, item);
  if (!hasRealScale(layout.plan) || isOutsideRoom(item, room)) return [];
  const piece = createPiece(item);
  return rules.flatMap((rule) => rule(piece, room));
}

/**
 * The findings that involve `item`, drawbacks first. For a table, they include what its corners
 * point at. The pose of `item` may differ from the one in `layout`, as in a drag.
 */
export function getItemFindings(layout: PlanLayout, item: FurnitureItem): ItemFinding[] {
  return checkItem(layout, item, [findCornersAimedByPiece, applyRules]);
}

/** The findings of every piece in the region `roomId`, each once. */
function getFurnitureFindings(layout: PlanLayout, roomId: string | null): ItemFinding[] {
  return getRegionItems(layout, roomId).flatMap((item) => checkItem(layout, item, [applyRules]));
}

export function findCornersAimedAt(
  layout: PlanLayout,
  items: readonly FurnitureItem[],
): CornerFinding[] {
  return items
    .flatMap((item) => checkItem(layout, item, [findSharpCorners]))
    .filter(isCornerFinding);
}

/** The findings about the room `roomId` itself, or about every room when it is null. */
export function getRoomFindings(layout: PlanLayout, roomId: string | null): AlignmentFinding[] {
  return getRegionIds(layout.plan, roomId).flatMap((regionId) =>
    findAlignedOpenings(getRoomModel(layout, regionId)),
  );
}

/** Every drawback of the region and of the pieces in it. */
export function getRegionDrawbacks(layout: PlanLayout, roomId: string | null): Finding[] {
  return [...getRoomFindings(layout, roomId), ...getFurnitureFindings(layout, roomId)].filter(
    isDrawback,
  );
}

/** The sharp-corner check is the only one that the free tier includes. */
export function isCornerFinding(finding: Finding): finding is CornerFinding {
  return finding.type === "sharpCorner";
}
