import type { Piece } from "../room/piece";
import type { RoomModel } from "../room/roomModel";
import { findBacking } from "./backing";
import { findDoorLines } from "./doorLines";
import { findDoorView } from "./doorViews";
import type { ItemFinding } from "./finding";
import { findSharpCorners } from "./sharpCorners";

/** Applies each rule that suits the kind of `piece`. `room` must not contain `piece`. */
export function applyRules(piece: Piece, room: RoomModel): ItemFinding[] {
  const { kind } = piece.item;
  const doorLines = findDoorLines(piece, room);
  const findings = [...findSharpCorners(piece, room), ...doorLines];
  // Diners face every way, so a table has no back.
  if (kind === "diningTable" || room.outline.length === 0) return findings;

  const backing = findBacking(piece, room);
  if (kind === "stove") return [...findings, backing];
  const isBackedAndClear = backing.type === "solidBacking" && doorLines.length === 0;
  return [...findings, ...findDoorView(piece, room, isBackedAndClear), backing];
}
