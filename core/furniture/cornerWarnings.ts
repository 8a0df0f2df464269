import type { Point } from "../geometry/point";
import type { Polygon } from "../geometry/polygon";
import type { PlanLayout } from "../plan/layout";
import type { LengthUnit } from "../settings/settingsSchema";
import { describeFinding, type FindingText } from "./describeFinding";
import { getItemFindings, isCornerFinding } from "./findings";
import { getEnvelope } from "./footprint";
import { getBoxCorners } from "./geometry/box";
import { getBeamOutline } from "./room/beams";
import type { CornerFinding } from "./rules/finding";

/** A sharp corner that points at a piece. The geometry is in plan coordinates. */
export interface CornerWarning extends FindingText {
  /** The id of the corner element or of the table. */
  readonly sourceId: string;
  readonly apex: Point;
  readonly cone: Polygon;
  readonly target: Polygon;
}

export function getCornerFindings(layout: PlanLayout): CornerFinding[] {
  return layout.furniture.flatMap((item) => getItemFindings(layout, item).filter(isCornerFinding));
}

export function getCornerWarnings(layout: PlanLayout, unit: LengthUnit): CornerWarning[] {
  return getCornerFindings(layout).map((finding) => ({
    ...describeFinding(finding, layout, unit),
    sourceId: finding.beam.sourceId,
    apex: finding.line.origin,
    cone: getBeamOutline(finding.beam, finding.line),
    target: getBoxCorners(getEnvelope(finding.item)),
  }));
}
