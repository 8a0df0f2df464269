import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import { getSegmentDirection, isNearSegment } from "../../geometry/segment";
import { subtractMasks, uniteMasks, type Mask } from "../raster/mask";
import type { Raster } from "../raster/raster";
import type { BalconyOutlines } from "../types";
import { getNearestAxis } from "../vectors";
import { findAnnexes, type Annex } from "./annexes";
import type { Building } from "./building";
import { findColumnProjections } from "./columns";
import { hasInnerWindows, isConfident } from "./confidence";
import { fitOutline } from "./fitOutline";
import { cleanFootprint } from "./footprint";
import { findRecesses, type Recess } from "./recesses";

/** A building as a person would trace it. Its `footprint` never includes `balconies`. */
export interface Home extends Building {
  readonly isConfident: boolean;
  readonly balconies: Mask;
  readonly balconyOutlines: BalconyOutlines | null;
}

function hasOpeningsAllRound(outline: Polygon, { bridges, layers }: Building): boolean {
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

/** Adds glazed rooms and balconies to the building, and takes off porches and projecting columns. */
export function refineBuilding(building: Building, ink: Raster): Home {
  const { layers } = building;
  const annexes = findAnnexes(building, ink);
  const recesses = findRecesses(building);
  const getMasks = (kind: (Annex | Recess)["kind"]): Mask[] =>
    [...annexes, ...recesses].filter((area) => area.kind === kind).map(({ mask }) => mask);
  const covered = getMasks("porch").reduce(
    subtractMasks,
    getMasks("glazedRoom").reduce(uniteMasks, building.footprint),
  );
  const footprint = getMasks("loggia").reduce(subtractMasks, covered);
  const withBalconies = getMasks("balcony").reduce(uniteMasks, covered);
  const traceRegion = (region: Mask): Polygon => {
    const trimmed = findColumnProjections(region, layers).reduce(subtractMasks, region);
    if (trimmed === building.footprint) return building.outline;
    return fitOutline(cleanFootprint(trimmed, layers), layers) ?? building.outline;
  };
  const excluded = traceRegion(footprint);
  const included = withBalconies === footprint ? null : traceRegion(withBalconies);
  return {
    ...building,
    isConfident: isConfident(building) && !hasInnerWindows(building, footprint),
    footprint,
    balconies: subtractMasks(withBalconies, footprint),
    // Beside a detached house, what looks like a balcony is likelier a terrace.
    outline: included && !hasOpeningsAllRound(excluded, building) ? included : excluded,
    balconyOutlines: included && { included, excluded },
  };
}
