import type { EdgeCrossing } from "./straightEdges";

/** A window or a layered wall has fewer lines, or is narrower. */
const FLIGHT = { minLineCount: 5, minLength: 40 };
const PITCH_TOLERANCE = { absolute: 1, share: 0.12 };
/** A bolder line among evenly spaced ones is the face of a wall. */
const MAX_WEIGHT_RATIO = 1.6;

function isEvenlyBetween(previous: EdgeCrossing, line: EdgeCrossing, next: EdgeCrossing): boolean {
  const pitch = line.position - previous.position;
  const tolerance = PITCH_TOLERANCE.absolute + PITCH_TOLERANCE.share * pitch;
  return (
    Math.abs(next.position - line.position - pitch) <= tolerance &&
    line.weight <= MAX_WEIGHT_RATIO * Math.min(previous.weight, next.weight)
  );
}

/** The first and last lines of a flight are left out, since each can be the face of a wall. */
function findTreads(lines: readonly EdgeCrossing[]): EdgeCrossing[] {
  const treads: EdgeCrossing[] = [];
  let first = 0;
  for (let last = 1; last < lines.length; last++) {
    const next = lines.at(last + 1);
    if (next && isEvenlyBetween(lines[last - 1], lines[last], next)) continue;
    const length = lines[last].position - lines[first].position;
    if (last - first + 1 >= FLIGHT.minLineCount && length > FLIGHT.minLength) {
      treads.push(...lines.slice(first + 1, last));
    }
    first = last;
  }
  return treads;
}

/** One strip's crossings without the evenly spaced lines of stairs, decking and tiles. */
export function removeTreads(crossings: readonly EdgeCrossing[]): EdgeCrossing[] {
  const treads = new Set(
    [1, -1].flatMap((side) => findTreads(crossings.filter(({ sign }) => sign === side))),
  );
  return crossings.filter((crossing) => !treads.has(crossing));
}
