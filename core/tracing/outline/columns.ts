import {
  countOverlap,
  drawBounds,
  drawComponents,
  filterComponents,
  findComponents,
  getExtent,
} from "../raster/components";
import { intersectMasks, invertMask, subtractMasks, uniteMasks, type Mask } from "../raster/mask";
import { dilateMask, openMask } from "../raster/morphology";
import type { WallLayers } from "../walls/wallLayers";

/** A column or a shaft is much broader than the walls, and smaller than any room. */
const COLUMN_SIZE = { min: 24, minPerThickness: 2, max: 130 };
const MAX_SHAFT_SIZE = 60;
/** Covers the blurred edge of a column, which the footprint includes. */
const EDGE_WIDTH = 3;

function findColumns({ walls, thickness }: WallLayers): Mask {
  const shafts = filterComponents(invertMask(walls), (hole) => getExtent(hole) <= MAX_SHAFT_SIZE);
  const minSize = Math.max(COLUMN_SIZE.min, COLUMN_SIZE.minPerThickness * thickness);
  return filterComponents(
    openMask(uniteMasks(walls, shafts), minSize),
    (column) => getExtent(column) <= COLUMN_SIZE.max,
  );
}

/** The parts of columns that stand out from the faces of the walls that meet them. */
export function findColumnProjections(footprint: Mask, layers: WallLayers): Mask[] {
  const columns = dilateMask(findColumns(layers), EDGE_WIDTH);
  const outerColumns = findComponents(columns).filter(
    (column) => countOverlap(column, footprint) < column.area,
  );
  if (outerColumns.length === 0) return [];
  const body = openMask(subtractMasks(footprint, columns), layers.thickness / 2);
  return outerColumns.map((component) => {
    const column = drawComponents([component], footprint);
    const joints = findComponents(intersectMasks(dilateMask(column, 1), body));
    return subtractMasks(column, drawBounds(joints, footprint));
  });
}
