import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import { getSegmentDirection, isNearSegment } from "../../geometry/segment";
import { subtractMasks, uniteMasks, type Mask } from "../raster/mask";
import type { Raster } from "../raster/raster";
import type { BalconyOutlines } from "../types";
import { getNearestAxis } from "../vectors";
import { findAnnexes, type Annex } from "./annexes";
import { getClosedSupport, type Building } from "./building";
import { findColumnProjections } from "./columns";
import { hasInnerWindows, isConfident } from "./confidence";
import { fitOutline } from "./fitOutline";
import { cleanFootprint } from "./footprint";
import { addOuterLeaves } from "./outerLeaves";
import { findRecesses, type Recess } from "./recesses";
import { findTerraces } from "./terraces";
import { removeYard } from "./yards";

/** A building as a person would trace it. Its `footprint` never includes `balconies`. */
export interface Home extends Building {
  readonly isConfident: boolean;
  readonly balconies: Mask;
  readonly balconyOutlines: BalconyOutlines | null;
}

/** True when the walls have openings on all four sides. Those of hollow walls may not show. */
function isDetached(outline: Polygon, { bridges, layers }: Building): boolean {
  if (layers.style === "hollow") return true;
  const openings = bridges.filter(({ evidence }) => evidence !== "crack");
  const directions = getPolygonEdges(outline)
    .filter((edge) =>
      openings.some(({ segment }) =>
        segment.every((end) => isNearSegment(end, edge, layers.thickness)),
      ),
    )
    .map((edge) => getNearestAxis(getSegmentDirection(edge)));
  return new Set(directions.map(({ x, y }) => `${x},${y}`)).size === 4;
}

/** Adds glazed rooms and balconies to the building, and takes off yards, porches and columns. */
export function refineBuilding(plot: Building, ink: Raster): Home {
  const building = addOuterLeaves(removeYard(plot));
  const { layers } = building;
  const annexes = findAnnexes(building, ink);
  const terraces = findTerraces(building, ink).map((mask): Recess => ({ kind: "loggia", mask }));
  const recesses = [...findRecesses(building), ...terraces];
  const getMasks = (...kinds: (Annex | Recess)["kind"][]): Mask[] =>
    [...annexes, ...recesses].filter(({ kind }) => kinds.includes(kind)).map(({ mask }) => mask);
  const covered = getMasks("doorstep", "porch").reduce(
    subtractMasks,
    getMasks("glazedRoom").reduce(uniteMasks, building.footprint),
  );
  const footprint = getMasks("loggia", "court").reduce(subtractMasks, covered);
  const withBalconies = getMasks("balcony").reduce(uniteMasks, covered);
  const traceRegion = (region: Mask): Polygon => {
    const trimmed = findColumnProjections(region, layers).reduce(subtractMasks, region);
    if (trimmed === building.footprint) return building.outline;
    return fitOutline(cleanFootprint(trimmed, layers), layers) ?? building.outline;
  };
  const excluded = traceRegion(footprint);
  const included = withBalconies === footprint ? null : traceRegion(withBalconies);
  const closedSupport =
    recesses.length > 0
      ? getClosedSupport(footprint, building.closedWalls)
      : building.closedSupport;
  const refined = { ...building, footprint, closedSupport };
  return {
    ...refined,
    isConfident: isConfident(refined) && !hasInnerWindows(refined),
    balconies: subtractMasks(withBalconies, footprint),
    // Beside a detached house, what looks like a balcony is likelier a terrace.
    outline: included && !isDetached(excluded, building) ? included : excluded,
    balconyOutlines: included && { included, excluded },
  };
}
