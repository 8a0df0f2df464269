import { quat, vec3 } from "gl-matrix";
import { rotatePoint, toRadians } from "../../geometry/angle";
import type { Point } from "../../geometry/point";
import { toFloorPoint } from "../../scan/floor";
import type { Vector3 } from "../../scan/frame";
import { createYawRotation, rotateVector, toVector3 } from "../orientation";
import type { FieldReading } from "./fieldReading";

/** An observation ends after this much movement, rotation or time. */
const MAX_DISTANCE_M = 0.3;
const MAX_ROTATION_DEG = 45;
const MAX_DURATION_MS = 3000;

/** Bounds memory and the cost of a fit. About two minutes of scanning. */
const MAX_OBSERVATION_COUNT = 200;
const DENSITY_CELL_SIZE_M = 0.5;

/** The mean of consecutive readings from about one pose. Vectors are in world axes. */
export interface FieldObservation {
  readonly startMs: number;
  readonly durationMs: number;
  readonly readingCount: number;
  readonly position: Point;
  readonly field: Vector3;
  /** The variance of the readings, summed over the three axes, in µT². */
  readonly fieldVariance: number;
  /** The change in `field` per µT of bias along sensor x, y and z, and per second of sensor lag. */
  readonly errorGradients: readonly Vector3[];
}

function createObservation(reading: FieldReading): FieldObservation {
  const { timeMs, intervalMs, position, orientation, field, rotationRate } = reading;
  return {
    startMs: timeMs,
    durationMs: Math.max(1, intervalMs),
    readingCount: 1,
    position: toFloorPoint(position),
    field,
    fieldVariance: 0,
    errorGradients: [
      rotateVector([1, 0, 0], orientation),
      rotateVector([0, 1, 0], orientation),
      rotateVector([0, 0, 1], orientation),
      toVector3(vec3.cross([], rotationRate, field)),
    ],
  };
}

function extendObservation(observation: FieldObservation, reading: FieldReading): FieldObservation {
  const { field, errorGradients } = createObservation(reading);
  const weight = 1 / (observation.readingCount + 1);
  const updateMean = (mean: Vector3, value: Vector3): Vector3 =>
    toVector3(vec3.lerp([], mean, value, weight));
  const squaredDeviation = vec3.squaredDistance(observation.field, field);
  return {
    ...observation,
    durationMs: observation.durationMs + reading.intervalMs,
    readingCount: observation.readingCount + 1,
    field: updateMean(observation.field, field),
    fieldVariance: (1 - weight) * (observation.fieldVariance + weight * squaredDeviation),
    errorGradients: observation.errorGradients.map((mean, index) =>
      updateMean(mean, errorGradients[index]),
    ),
  };
}

function isSameObservation(first: FieldReading, reading: FieldReading): boolean {
  return (
    reading.timeMs - first.timeMs < MAX_DURATION_MS &&
    vec3.distance(first.position, reading.position) < MAX_DISTANCE_M &&
    Math.abs(quat.dot(first.orientation, reading.orientation)) >
      Math.cos(toRadians(MAX_ROTATION_DEG / 2))
  );
}

/** For each observation, the sum of `values` over all the observations in its floor cell. */
export function sumByCell(
  observations: readonly FieldObservation[],
  values: readonly number[],
  cellSizeM: number,
): number[] {
  // Rounding centres a cell on the origin, where every session starts.
  const keys = observations.map(
    ({ position }) => `${Math.round(position.x / cellSizeM)},${Math.round(position.y / cellSizeM)}`,
  );
  const sums = new Map<string, number>();
  keys.forEach((key, index) => sums.set(key, (sums.get(key) ?? 0) + values[index]));
  return keys.map((key) => sums.get(key) ?? 0);
}

/** For each observation, the number of observations at about its position, itself included. */
export function getDensities(observations: readonly FieldObservation[]): number[] {
  return sumByCell(
    observations,
    observations.map(() => 1),
    DENSITY_CELL_SIZE_M,
  );
}

/** A bounded record of the magnetic field along a walk, oldest first. */
export class FieldLog {
  private observations: FieldObservation[] = [];
  /** The first reading of the last observation, or null once that observation has ended. */
  private firstReading: FieldReading | null = null;

  getObservations(): readonly FieldObservation[] {
    return this.observations;
  }

  addReading(reading: FieldReading): void {
    const { observations } = this;
    const lastIndex = observations.length - 1;
    if (this.firstReading && isSameObservation(this.firstReading, reading)) {
      observations[lastIndex] = extendObservation(observations[lastIndex], reading);
      return;
    }
    if (observations.length === MAX_OBSERVATION_COUNT) {
      const densities = getDensities(observations);
      observations.splice(densities.indexOf(Math.max(...densities)), 1);
    }
    observations.push(createObservation(reading));
    this.firstReading = reading;
  }

  /** Moves the observations from before `timeMs` into the coordinates that have held since. */
  rotateBefore(timeMs: number, rotationDeg: number, pivot: Point): void {
    const rotation = createYawRotation(rotationDeg);
    const earlier = this.observations.filter(({ startMs }) => startMs < timeMs);
    // The last of them is dropped, because it mixes readings from both sides of `timeMs`.
    const rotated = earlier.slice(0, -1).map((observation) => ({
      ...observation,
      position: rotatePoint(observation.position, rotationDeg, pivot),
      field: rotateVector(observation.field, rotation),
      errorGradients: observation.errorGradients.map((vector) => rotateVector(vector, rotation)),
    }));
    this.observations = [...rotated, ...this.observations.slice(earlier.length)];
    this.firstReading = null;
  }
}
