import type { Size } from "../../geometry/size";
import { getRuns, isPixelSet, type Mask } from "../raster/mask";
import { forEachBox, type Band } from "../walls/bands";
import { AXES, type Axis } from "../walls/straightEdges";
import { CELL_SIZE, toCells } from "./cells";

/** The share of a wall's score that carries over one cell of a gap beyond its end. */
const GAP_DECAY = { line: 0.985, paper: 0.93 };
/** The share that is lost in each cell of a cross wall. A line from a corner is seldom a window. */
const CROSS_WALL_LOSS = 0.5;

/** Values from 0 to 1 for each cell. */
export interface WallScores {
  /** The score of the best band in the cell. */
  readonly walls: Float32Array;
  /** How much the cell looks like a door or a window, between the end of a wall and another wall. */
  readonly openings: Float32Array;
}

/** The indexes of the cells that the band touches, some of them twice. */
export function listCells(band: Band, { width }: Size): number[] {
  const cells: number[] = [];
  forEachBox(band, (columns, rows) => {
    for (let y = Math.floor(rows.start / CELL_SIZE); y * CELL_SIZE < rows.end; y++) {
      for (let x = Math.floor(columns.start / CELL_SIZE); x * CELL_SIZE < columns.end; x++) {
        cells.push(y * width + x);
      }
    }
  });
  return cells;
}

function drawScores(bands: readonly Band[], axis: Axis, grid: Size): Float32Array {
  const scores = new Float32Array(grid.width * grid.height);
  for (const band of bands) {
    if (band.axis !== axis) continue;
    for (const cell of listCells(band, grid)) scores[cell] = Math.max(scores[cell], band.score);
  }
  return scores;
}

/** Carries each score on through the cells that follow it at index offset `step`. */
function extendScores(
  scores: Float32Array,
  step: number,
  lines: Mask,
  crossWalls?: Float32Array,
): Float32Array {
  const { width, height } = lines;
  const extended = scores.slice();
  for (let row = 1; row < height; row++) {
    for (let column = 1; column < width; column++) {
      const x = step > 0 ? column : width - 1 - column;
      const y = step > 0 ? row : height - 1 - row;
      const cell = y * width + x;
      if (extended[cell - step] <= extended[cell]) continue;
      const decay = isPixelSet(lines, x, y) ? GAP_DECAY.line : GAP_DECAY.paper;
      const loss = crossWalls ? CROSS_WALL_LOSS * crossWalls[cell - step] : 0;
      extended[cell] = Math.max(extended[cell], decay * (1 - loss) * extended[cell - step]);
    }
  }
  return extended;
}

/** `lines` has the cells in which anything is drawn. */
export function scoreCells(bands: readonly Band[], lines: Mask): WallScores {
  const axisScores = AXES.map((axis) => drawScores(bands, axis, lines));
  const walls = axisScores[0].map((score, cell) => Math.max(score, axisScores[1][cell]));
  const openings = new Float32Array(walls.length);
  [1, lines.width].forEach((stride, axisIndex) => {
    for (const step of [stride, -stride]) {
      const fromEnds = extendScores(axisScores[axisIndex], step, lines, axisScores[1 - axisIndex]);
      const fromWalls = extendScores(walls, -step, lines);
      for (let cell = 0; cell < openings.length; cell++) {
        openings[cell] = Math.max(openings[cell], fromEnds[cell] * fromWalls[cell]);
      }
    }
  });
  return { walls, openings };
}

/** Gives at least `minScore` to each cell that holds a pixel of `mask`. */
export function raiseScores({ walls }: WallScores, mask: Mask, minScore: number): void {
  const cells = toCells(mask);
  for (const { y, start, end } of getRuns(cells)) {
    for (let cell = y * cells.width + start; cell < y * cells.width + end; cell++) {
      walls[cell] = Math.max(walls[cell], minScore);
    }
  }
}
