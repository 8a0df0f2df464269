import { getVectorDirection } from "../compass/bearing";
import { normalizeAngle } from "../geometry/angle";
import { getFacingVector } from "../plan/elementGeometry";
import type { PlanLayout } from "../plan/layout";
import type { PlanElement } from "../plan/planSchema";
import { createId } from "./createId";
import {
  FORMAT_VERSION,
  type CompassMark,
  type Space,
  type SpaceDocument,
  type SpaceElement,
} from "./documentSchema";
import { EMPTY_HOME } from "./homeSchema";

/** The result of measuring or setting north. Omitted fields are stored as null. */
export type NorthMeasurement = Pick<CompassMark, "planNorthAngleDeg" | "source"> &
  Partial<Pick<CompassMark, "declinationDeg" | "latitude" | "accuracyDeg" | "worldAnchor">>;

export interface NewSpace {
  readonly name: string;
  readonly source: Space["source"];
  readonly layout: PlanLayout;
  readonly north: NorthMeasurement;
}

/** The only writer of an element's `facingBearingDeg`, `mountainIndex` and `fenjinIndex`. */
function computeBearings(elements: readonly PlanElement[], mark: CompassMark): SpaceElement[] {
  return elements.map((element) => {
    const { bearingDeg, mountainIndex, fenjinIndex } = getVectorDirection(
      getFacingVector(element),
      mark.planNorthAngleDeg,
    );
    return { ...element, facingBearingDeg: bearingDeg, mountainIndex, fenjinIndex };
  });
}

function createCompassMark(north: NorthMeasurement, spaceId: string, now: Date): CompassMark {
  return {
    id: createId(),
    spaceId,
    planNorthAngleDeg: normalizeAngle(north.planNorthAngleDeg),
    source: north.source,
    declinationDeg: north.declinationDeg ?? null,
    latitude: north.latitude ?? null,
    accuracyDeg: north.accuracyDeg ?? null,
    capturedAt: now.toISOString(),
    worldAnchor: north.worldAnchor ?? null,
  };
}

export function createDocument(
  { name, source, layout, north }: NewSpace,
  now: Date,
): SpaceDocument {
  const { plan } = layout;
  const compassMark = createCompassMark(north, plan.spaceId, now);
  const timestamp = now.toISOString();
  const rev = createId();
  return {
    formatVersion: FORMAT_VERSION,
    rev,
    history: [rev],
    space: {
      id: plan.spaceId,
      name,
      source,
      createdAt: timestamp,
      updatedAt: timestamp,
      lastOpenedAt: timestamp,
      thumbnailPath: null,
      planId: plan.id,
      compassMarkId: compassMark.id,
      deleted: false,
      syncState: "local",
    },
    plan,
    compassMark,
    elements: computeBearings(layout.elements, compassMark),
    furniture: [...layout.furniture],
    home: EMPTY_HOME,
  };
}

/** Replaces the plan, elements and furniture, and recomputes every bearing. */
export function applyLayout(document: SpaceDocument, layout: PlanLayout): SpaceDocument {
  const { space, home, compassMark } = document;
  const hasFacingElement = layout.elements.some(({ id }) => id === home.facingElementId);
  return {
    ...document,
    space: { ...space, planId: layout.plan.id },
    plan: { ...layout.plan, spaceId: space.id },
    elements: computeBearings(layout.elements, compassMark),
    furniture: [...layout.furniture],
    home: hasFacingElement ? home : { ...home, facingElementId: null },
  };
}

/** Replaces the compass mark, and recomputes every bearing. */
export function applyCompassMark(document: SpaceDocument, compassMark: CompassMark): SpaceDocument {
  return {
    ...document,
    space: { ...document.space, compassMarkId: compassMark.id },
    compassMark,
    elements: computeBearings(document.elements, compassMark),
  };
}

export function applyNorth(
  document: SpaceDocument,
  north: NorthMeasurement,
  now: Date,
): SpaceDocument {
  return applyCompassMark(document, createCompassMark(north, document.space.id, now));
}

export function renameSpace(document: SpaceDocument, name: string): SpaceDocument {
  return { ...document, space: { ...document.space, name } };
}
