import type { PlanLayout } from "../../plan/layout";
import { findRoomIdAt } from "../../plan/roomLookup";
import { isObstacleFor, type FixedObject } from "../fixedObject";
import type { FurnitureItem } from "../furnitureSchema";
import { createTableBeams, type Beam } from "./beams";
import { createPiece, hasSharpCorners, type Piece } from "./piece";
import { createRoomShell, type RoomShell } from "./roomShell";

/** A room with its furniture. */
export interface RoomModel extends RoomShell {
  readonly pieces: readonly Piece[];
  readonly fixedObjects: readonly FixedObject[];
  readonly tableBeams: readonly Beam[];
}

/** Layouts are immutable, and a drag queries the same one on every frame. */
const modelCache = new WeakMap<PlanLayout, Map<string | null, RoomModel>>();

function createRoomModel(layout: PlanLayout, roomId: string | null): RoomModel {
  const shell = createRoomShell(layout, roomId);
  const pieces = layout.furniture
    .filter(({ centre }) => findRoomIdAt(layout.plan, centre) === roomId)
    .map(createPiece);
  const tableBeams = pieces
    .filter(({ item }) => hasSharpCorners(item))
    .flatMap(({ item, footprint }) => createTableBeams(item.id, footprint, shell.walls));
  const fixedObjects = (layout.fixedObjects ?? []).filter(
    ({ footprint }) => findRoomIdAt(layout.plan, footprint.centre) === roomId,
  );
  return { ...shell, pieces, fixedObjects, tableBeams };
}

export function getRoomModel(layout: PlanLayout, roomId: string | null): RoomModel {
  const models = modelCache.get(layout) ?? new Map<string | null, RoomModel>();
  const model = models.get(roomId) ?? createRoomModel(layout, roomId);
  modelCache.set(layout, models.set(roomId, model));
  return model;
}

/** The room that `item` stands in, without `item`. Its pose may differ from the one in `layout`. */
export function getSurroundings(
  layout: PlanLayout,
  item: FurnitureItem,
  roomId: string | null = findRoomIdAt(layout.plan, item.centre),
): RoomModel {
  const room = omitItem(getRoomModel(layout, roomId), item.id);
  const fixedObjects = room.fixedObjects.filter((object) => isObstacleFor(item.kind, object));
  return { ...room, fixedObjects };
}

export function omitItem(room: RoomModel, itemId: string): RoomModel {
  return {
    ...room,
    pieces: room.pieces.filter(({ item }) => item.id !== itemId),
    tableBeams: room.tableBeams.filter(({ sourceId }) => sourceId !== itemId),
  };
}
