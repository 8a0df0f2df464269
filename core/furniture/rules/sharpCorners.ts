import { doBoxesOverlap } from "../../geometry/box";
import { createTableBeams, traceBeam } from "../room/beams";
import { hasSharpCorners, type Piece } from "../room/piece";
import { omitItem, type RoomModel } from "../room/roomModel";
import type { CornerFinding } from "./finding";

/** The wall and table corners that point at `piece` with no wall or other piece between. */
export function findSharpCorners(piece: Piece, room: RoomModel): CornerFinding[] {
  const { item, seats, footprint, envelope } = piece;
  const beams = [...room.cornerBeams, ...room.tableBeams].filter(({ bounds }) =>
    doBoxesOverlap(bounds, envelope),
  );
  return beams.flatMap((beam) => {
    const table = room.pieces.find((other) => other.item.id === beam.sourceId);
    const obstacles = room.pieces
      .filter((other) => other !== table)
      .map((other) => other.footprint);
    // A sitter's own table is level with another table's corner, but far below a wall's edge.
    const line = traceBeam(beam, seats, table ? [...obstacles, footprint] : obstacles);
    return line ? [{ type: "sharpCorner", item, table: table?.item ?? null, beam, line }] : [];
  });
}

/** The corners of the table `piece` that point at the other pieces in `room`. */
export function findCornersAimedByPiece(piece: Piece, room: RoomModel): CornerFinding[] {
  if (!hasSharpCorners(piece.item)) return [];
  const tableBeams = createTableBeams(piece.item.id, piece.footprint, room.walls);
  const furnishedRoom = { ...room, cornerBeams: [], tableBeams, pieces: [...room.pieces, piece] };
  return room.pieces
    .filter(({ envelope }) => tableBeams.some(({ bounds }) => doBoxesOverlap(bounds, envelope)))
    .flatMap((other) => findSharpCorners(other, omitItem(furnishedRoom, other.item.id)));
}
