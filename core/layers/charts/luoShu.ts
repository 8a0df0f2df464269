import { TRIGRAMS, type DirectionCode } from "../../compass/trigrams";

export const CENTRE_NUMBER = 5;
const STAR_COUNT = 9;

/** One of the nine squares: a trigram's sector, or the centre. */
export interface Palace {
  readonly code: DirectionCode | "C";
  readonly directionName: string;
  readonly luoShuNumber: number;
}

export const CENTRE_PALACE: Palace = {
  code: "C",
  directionName: "centre",
  luoShuNumber: CENTRE_NUMBER,
};

/** Clockwise from north, so that a trigram's index is also its palace's, and then the centre. */
export const PALACES: readonly Palace[] = [...TRIGRAMS, CENTRE_PALACE];

/** A sequence of stars along the flight path: centre, NW, W, NE, S, N, SW, E, SE. */
export interface Flight {
  readonly centreStar: number;
  readonly isAscending: boolean;
}

/** Wraps any integer into 1 to 9. */
export function wrapStar(value: number): number {
  return ((((value - 1) % STAR_COUNT) + STAR_COUNT) % STAR_COUNT) + 1;
}

/** The flight path visits the palaces in the order of their Luo Shu numbers, starting from 5. */
export function getFlownStar({ centreStar, isAscending }: Flight, palace: Palace): number {
  const stepCount = palace.luoShuNumber - CENTRE_NUMBER;
  return wrapStar(isAscending ? centreStar + stepCount : centreStar - stepCount);
}
