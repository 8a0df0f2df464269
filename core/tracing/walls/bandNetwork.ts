import { getSum } from "../../math/statistics";
import { getBandLength, type Band, type Interval } from "./bands";
import { AXES, type Axis } from "./straightEdges";

/** A band stops up to this far short of a junction, where one of its faces ends. */
const JUNCTION_GAP = 10;
/** Walls are linked across an opening: up to this far in line, or beside a corner. */
const MAX_OPENING = { inLine: 140, atCorner: 28 };
/** A smaller network is furniture, a table of text or a row of dimensions. */
const MIN_NETWORK_SHARE = 0.15;
/** A weaker band is too doubtful to end a wall on. */
const MIN_JUNCTION_SCORE_SHARE = 0.5;

function getInterval(band: Band, axis: Axis): Interval {
  return band.axis === axis ? band.along : band.across;
}

/** Negative where the intervals overlap. */
export function getGap(a: Interval, b: Interval): number {
  return Math.max(b.start - a.end, a.start - b.end);
}

function areLinked(a: Band, b: Band): boolean {
  if (a.axis === b.axis) {
    return getGap(a.across, b.across) < 0 && getGap(a.along, b.along) <= MAX_OPENING.inLine;
  }
  const gapA = getGap(a.along, b.across);
  const gapB = getGap(b.along, a.across);
  return Math.min(gapA, gapB) <= JUNCTION_GAP && Math.max(gapA, gapB) <= MAX_OPENING.atCorner;
}

function groupLinkedBands(bands: readonly Band[]): Band[][] {
  const remaining = new Set(bands);
  const networks: Band[][] = [];
  for (const seed of remaining) {
    remaining.delete(seed);
    const network = [seed];
    for (const band of network) {
      for (const other of remaining) {
        if (areLinked(band, other) && remaining.delete(other)) network.push(other);
      }
    }
    networks.push(network);
  }
  return networks;
}

export function getBandMass(band: Band): number {
  return band.score * getBandLength(band);
}

/** Walls run both ways, whereas a row of dimensions runs one way. */
function weighNetwork(network: readonly Band[]): number {
  return Math.min(
    ...AXES.map((axis) => getSum(network.filter((band) => band.axis === axis).map(getBandMass))),
  );
}

/** The bands that link up into large networks, and the smaller networks within their bounds. */
export function findNetworkBands(bands: readonly Band[]): Band[] {
  const networks = groupLinkedBands(bands);
  const minWeight = MIN_NETWORK_SHARE * Math.max(...networks.map(weighNetwork));
  const mainBands = networks.filter((network) => weighNetwork(network) >= minWeight).flat();
  const bounds = AXES.map((axis) => ({
    axis,
    min: Math.min(...mainBands.map((band) => getInterval(band, axis).start)),
    max: Math.max(...mainBands.map((band) => getInterval(band, axis).end)),
  }));
  const isWithinBounds = (band: Band): boolean =>
    bounds.every(({ axis, min, max }) => {
      const { start, end } = getInterval(band, axis);
      return Math.max(min - start, end - max) <= band.thickness + JUNCTION_GAP;
    });
  return networks.filter((network) => network.every(isWithinBounds)).flat();
}

/** Lengthens each band across the bands that it ends at, which fills corners and junctions. */
export function joinBands(bands: readonly Band[]): Band[] {
  return bands.map((band) => {
    let { start, end } = band.along;
    for (const { axis, along, across, score } of bands) {
      if (axis === band.axis || score < MIN_JUNCTION_SCORE_SHARE * band.score) continue;
      if (Math.max(getGap(band.along, across), getGap(band.across, along)) > JUNCTION_GAP) continue;
      start = Math.min(start, across.start);
      end = Math.max(end, across.end);
    }
    return { ...band, along: { start, end } };
  });
}
