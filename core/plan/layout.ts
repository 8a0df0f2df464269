import type { FixedObject } from "../furniture/fixedObject";
import type { FurnitureItem } from "../furniture/furnitureSchema";
import { ORIGIN } from "../geometry/point";
import { createId } from "../space/createId";
import type { FloorPlan, PlanElement } from "./planSchema";
import { getDefaultCentre } from "./regions";

/** The part of a space that does not depend on north. A `SpaceDocument` is assignable to it. */
export interface PlanLayout {
  readonly plan: FloorPlan;
  readonly elements: readonly PlanElement[];
  readonly furniture: readonly FurnitureItem[];
  /** Read from the file of a depth scan. They are not part of the stored document. */
  readonly fixedObjects?: readonly FixedObject[];
}

type SourceField = "imagePath" | "imageSizePx" | "pdfPath" | "pdfPage" | "meshPath";
type PlanSource = Pick<FloorPlan, "kind"> & Partial<Pick<FloorPlan, SourceField>>;

/** Creates a layout with no outline. `setRegionOutline` adds one. */
export function createEmptyLayout(source: PlanSource): PlanLayout {
  const plan: FloorPlan = {
    id: createId(),
    spaceId: createId(),
    outline: [],
    centre: ORIGIN,
    isCentreManual: false,
    rooms: [],
    imagePath: null,
    imageSizePx: null,
    pdfPath: null,
    pdfPage: null,
    meshPath: null,
    scalePxPerM: null,
    ...source,
  };
  return { plan: { ...plan, centre: getDefaultCentre(plan, []) }, elements: [], furniture: [] };
}
