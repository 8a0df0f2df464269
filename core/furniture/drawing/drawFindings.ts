import { createCirclePath, createLinePath, createPolygonPath } from "../../drawing/paths";
import { createPathShape, type PathStyle, type Shape } from "../../drawing/shapes";
import { toScreenPoints, type Viewport } from "../../drawing/viewport";
import type { Polygon } from "../../geometry/polygon";
import { getRaySegment } from "../../geometry/ray";
import { getBeamOutline } from "../room/beams";
import type { Finding } from "../rules/finding";

const DOT_RADIUS = 4.5;

const SIGHT_LINE: PathStyle = { strokeWidth: 1.75, dash: "0.5 4.5", lineCap: "round" };
const EDGE: PathStyle = { strokeWidth: 9, strokeOpacity: 0.45, lineCap: "round" };

/** The kinds of mark, from the bottom up. Each becomes one shape, however many findings use it. */
const MARK_STYLES = {
  beam: {
    fill: "caution",
    fillOpacity: 0.3,
    stroke: "unfavourable",
    strokeWidth: 0.75,
    strokeOpacity: 0.6,
  },
  exposedEdge: { ...EDGE, stroke: "caution", strokeOpacity: 0.6 },
  backedEdge: { ...EDGE, stroke: "favourable" },
  blockedSight: { ...SIGHT_LINE, stroke: "unfavourable" },
  clearSight: { ...SIGHT_LINE, stroke: "favourable" },
  dot: { fill: "unfavourable", stroke: "face", strokeWidth: 1.5 },
} satisfies Record<string, PathStyle>;

type Marks = Partial<Record<keyof typeof MARK_STYLES, string>>;

function createMarks(finding: Finding, viewport: Viewport): Marks {
  const [start, end] = toScreenPoints(getRaySegment(finding.line), viewport);
  const line = createLinePath([start, end]);
  switch (finding.type) {
    case "sharpCorner":
    case "doorLine":
    case "alignedOpenings": {
      const outline = getBeamOutline(finding.beam, finding.line);
      const beam = createPolygonPath(toScreenPoints(outline, viewport));
      return finding.type === "sharpCorner"
        ? { beam, dot: createCirclePath(start, DOT_RADIUS) }
        : { beam };
    }
    case "doorBehind":
    case "doorHidden":
      return { blockedSight: line, dot: createCirclePath(end, DOT_RADIUS) };
    case "commanding":
      return { clearSight: line };
    case "windowBehind":
    case "noBacking":
      return { exposedEdge: line };
    case "solidBacking":
      return { backedEdge: line };
  }
}

export function drawCornerCone(cone: Polygon, viewport: Viewport): Shape[] {
  return [createPathShape(createPolygonPath(toScreenPoints(cone, viewport)), MARK_STYLES.beam)];
}

export function drawFindings(findings: readonly Finding[], viewport: Viewport): Shape[] {
  const marks: Partial<Record<string, string>>[] = findings.map((finding) =>
    createMarks(finding, viewport),
  );
  return Object.entries(MARK_STYLES).map(([name, style]) =>
    createPathShape(
      marks.map((paths) => paths[name] ?? ""),
      style,
    ),
  );
}
