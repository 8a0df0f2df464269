import { hasRealScale } from "../plan/imagePlacement";
import type { PlanLayout } from "../plan/layout";
import { getRegionIds } from "../plan/regionIds";
import type { FurnitureItem } from "./furnitureSchema";
import { getRegionItems } from "./itemRegion";
import { isOutsideRoom } from "./placement";
import { createPiece } from "./room/piece";
import { getRoomModel, getSurroundings } from "./room/roomModel";
import { applyRules } from "./rules/applyRules";
import { findAlignedOpenings } from "./rules/doorLines";
import {
  isDrawback,
  type AlignmentFinding,
  type CornerFinding,
  type Finding,
  type ItemFinding,
} from "./rules/finding";

/** Drawbacks come first. The pose of `item` may differ from the one in `layout`, as in a drag. */
export function getItemFindings(layout: PlanLayout, item: FurnitureItem): ItemFinding[] {
  const room = getSurroundings(layout, item);
  if (!hasRealScale(layout.plan) || isOutsideRoom(item, room)) return [];
  return applyRules(createPiece(item), room);
}

/** The findings about the room `roomId` itself, or about every room when it is null. */
export function getRoomFindings(layout: PlanLayout, roomId: string | null): AlignmentFinding[] {
  return getRegionIds(layout.plan, roomId).flatMap((regionId) =>
    findAlignedOpenings(getRoomModel(layout, regionId)),
  );
}

/** Every drawback of the region and of the pieces in it. */
export function getRegionDrawbacks(layout: PlanLayout, roomId: string | null): Finding[] {
  const itemFindings = getRegionItems(layout, roomId).flatMap((item) =>
    getItemFindings(layout, item),
  );
  return [...getRoomFindings(layout, roomId), ...itemFindings.filter(isDrawback)];
}

/** The sharp-corner check is the only one that the free tier includes. */
export function isCornerFinding(finding: Finding): finding is CornerFinding {
  return finding.type === "sharpCorner";
}
