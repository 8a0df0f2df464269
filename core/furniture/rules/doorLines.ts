import { toRadians } from "../../geometry/angle";
import { getDotProduct } from "../../geometry/point";
import { createRay } from "../../geometry/ray";
import { traceBeam } from "../room/beams";
import type { Piece } from "../room/piece";
import { isRayEndingAt, type RoomOpening } from "../room/roomOpenings";
import type { RoomDoor, RoomShell } from "../room/roomShell";
import { DOOR_LINE_RANGE_M, MAX_ALIGNED_SKEW_DEG, MIN_ALIGNED_RATIO } from "../thresholds";
import type { AlignmentFinding, ItemFinding } from "./finding";

/** The doors that open straight onto `piece`. Furniture is too low to screen a door. */
export function findDoorLines({ item, footprint, seats }: Piece, room: RoomShell): ItemFinding[] {
  const targets = item.kind === "desk" ? [footprint, ...seats] : [footprint];
  return room.doors.flatMap(({ element, centre, beam }) => {
    const hit = traceBeam(beam, targets, []);
    if (!hit || hit.length > DOOR_LINE_RANGE_M) return [];
    const line = { ...hit, origin: centre };
    return [{ type: "doorLine", item, door: element, beam, line }];
  });
}

function findAlignment(door: RoomDoor, opposite: RoomOpening): AlignmentFinding[] {
  const cosine = -getDotProduct(door.span.direction, opposite.span.direction);
  if (cosine < Math.cos(toRadians(MAX_ALIGNED_SKEW_DEG))) return [];
  const rays = door.beam.rays.filter((ray) => isRayEndingAt(ray, opposite));
  if (rays.length < door.beam.rays.length * MIN_ALIGNED_RATIO) return [];
  return [
    {
      type: "alignedOpenings",
      door: door.element,
      opposite: opposite.element,
      beam: { ...door.beam, rays },
      line: createRay([door.centre, opposite.centre]),
    },
  ];
}

/** Each door that is in line with a window or with another door. A pair of doors counts once. */
export function findAlignedOpenings({ doors, windows }: RoomShell): AlignmentFinding[] {
  const findings = doors.flatMap((door) =>
    [...windows, ...doors].flatMap((opposite) => findAlignment(door, opposite)),
  );
  return findings.filter(({ door, opposite }, index) =>
    findings.slice(0, index).every((other) => other.door !== opposite || other.opposite !== door),
  );
}
