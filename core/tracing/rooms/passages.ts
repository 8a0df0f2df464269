import { countOverlap, type Component } from "../raster/components";
import { subtractMasks, type Mask } from "../raster/mask";
import { erodeMask } from "../raster/morphology";
import { isSlanted } from "../vectors";
import { fillGaps, type ClosedWalls } from "../walls/closeOpenings";
import type { Bridge } from "../walls/gapEvidence";
import { findSeparatedAreas, splitFloor } from "./floor";

/** In door widths. A corridor or a lobby is narrower. */
const MIN_ROOM_WIDTH = 2;
/** In squared door widths, which makes it about 3 m². */
const MAX_NOOK_AREA = 5;
/** In door widths. A gap this narrow between two jambs is a doorway, even with no door drawn. */
const MAX_DOORWAY_WIDTH = 1.3;
/** A shorter wall can be the leaf of a door or the side of a cabinet. The gap is in door widths. */
const FURNITURE_FRONT = { maxWallLength: 58, minGapLength: 1.5 };

/** A long line from a short wall to the face of another is the edge of furniture or a dimension. */
function isFurnitureFront({ evidence, near, far, length }: Bridge, doorWidth: number): boolean {
  return (
    evidence === "line" &&
    far.shape === "face" &&
    near.length < FURNITURE_FRONT.maxWallLength &&
    length > FURNITURE_FRONT.minGapLength * doorWidth
  );
}

/**
 * Takes out the bridges that follow furniture, or have no symbol and only cut a corridor in two or a
 * nook off its room. That shows only once all the bridges have divided the floor.
 */
export function reopenPassages(interior: Mask, walls: Mask, closedWalls: ClosedWalls): ClosedWalls {
  const { mask, doorWidth } = closedWalls;
  const areas = splitFloor(interior, mask);
  const roomCentres = erodeMask(subtractMasks(interior, mask), (MIN_ROOM_WIDTH * doorWidth) / 2);
  const doorPairs = closedWalls.bridges
    .filter(({ evidence }) => evidence === "swing")
    .map((door) => findSeparatedAreas(areas, door))
    .filter((pair) => pair !== null);
  const hasDoor = (area: Component): boolean => doorPairs.flat().includes(area);
  const isPassage = (bridge: Bridge): boolean => {
    if (isFurnitureFront(bridge, doorWidth)) return true;
    const pair = bridge.evidence === "jambs" && findSeparatedAreas(areas, bridge);
    if (!pair) return false;
    const [smaller, larger] = pair;
    if (doorPairs.some(([a, b]) => a === smaller && b === larger)) return false;
    const isInCorridor = pair.every((area) => countOverlap(area, roomCentres) === 0);
    const isDoorway =
      bridge.length <= MAX_DOORWAY_WIDTH * doorWidth &&
      [bridge.near, bridge.far].every(({ shape }) => shape === "end" || shape === "stub");
    if (bridge.isClear || isDoorway) return isInCorridor && pair.every(hasDoor);
    const isNook = bridge.far.shape === "face" && smaller.area <= MAX_NOOK_AREA * doorWidth ** 2;
    return isInCorridor || isNook || isSlanted(bridge.near.direction);
  };
  const bridges = closedWalls.bridges.filter((bridge) => !isPassage(bridge));
  return { mask: fillGaps(walls, bridges), bridges, doorWidth };
}
