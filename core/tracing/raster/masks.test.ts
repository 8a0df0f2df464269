import fc from "fast-check";
import { getPolygonArea, isCounterClockwise } from "../../geometry/polygon";
import { drawComponents, fillHoles, findComponents } from "./components";
import { traceContours } from "./contours";
import {
  countPixels,
  createMask,
  fillRun,
  getRuns,
  invertMask,
  isPixelSet,
  thresholdRaster,
} from "./mask";
import { closeMask, dilateMask, erodeMask, openMask } from "./morphology";
import { createRaster, findMarkedRuns } from "./raster";

/** Widths lie on and around the 32-pixel word boundaries. */
const noisyMask = fc
  .record({ width: fc.constantFrom(1, 31, 32, 33, 64, 70), height: fc.integer({ min: 1, max: 6 }) })
  .chain((size) => {
    const length = size.width * size.height;
    return fc
      .tuple(fc.uint8Array({ minLength: length, maxLength: length }), fc.constantFrom(40, 128, 250))
      .map(([data, threshold]) => thresholdRaster({ ...size, data }, threshold));
  });

/** Long runs give whole words of set pixels, which morphology skips. */
const blockyMask = fc
  .array(fc.tuple(fc.nat(5), fc.nat(5), fc.nat(140), fc.nat(140)), { maxLength: 3 })
  .map((blocks) => {
    const mask = createMask({ width: 140, height: 6 });
    for (const [top, bottom, start, end] of blocks) {
      for (let y = Math.min(top, bottom); y <= Math.max(top, bottom); y++) {
        fillRun(mask, y, Math.min(start, end), Math.max(start, end));
      }
    }
    return mask;
  });

const anyMask = fc.oneof(noisyMask, blockyMask, blockyMask.map(invertMask));

function parseMask(...rows: string[]) {
  const data = Uint8Array.from(rows.join(""), (character) => Number(character === "#"));
  return thresholdRaster({ data, width: rows[0].length, height: rows.length }, 1);
}

describe("masks", () => {
  test("can be rebuilt from their runs", () => {
    fc.assert(
      fc.property(anyMask, (mask) => {
        const copy = createMask(mask);
        for (const { y, start, end } of getRuns(mask)) fillRun(copy, y, start, end);
        expect(copy).toEqual(mask);
      }),
    );
  });

  test("share every pixel with their inverse", () => {
    fc.assert(
      fc.property(
        anyMask,
        (mask) => countPixels(mask) + countPixels(invertMask(mask)) === mask.width * mask.height,
      ),
    );
  });
});

describe("findMarkedRuns", () => {
  test("covers a marked pixel anywhere in the raster", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 40 }), fc.nat(), (width, position) => {
        const raster = createRaster({ width, height: 3 });
        const index = position % raster.data.length;
        raster.data[index] = 1;
        return findMarkedRuns(raster).some(
          ({ y, start, end }) => y * width + start <= index && index < y * width + end,
        );
      }),
    );
  });

  test("skips blank blocks", () => {
    const raster = createRaster({ width: 32, height: 1 });
    raster.data.fill(255).fill(0, 10, 12);
    expect(findMarkedRuns(raster, 255)).toEqual([{ y: 0, start: 8, end: 16 }]);
  });
});

describe("morphology", () => {
  test("dilates to exactly the pixels within the radius of a set pixel", () => {
    fc.assert(
      fc.property(anyMask, fc.oneof(fc.nat(4), fc.nat(70)), (mask, radius) => {
        const expected = createMask(mask);
        for (const run of getRuns(mask)) {
          const start = Math.max(0, run.start - radius);
          const end = Math.min(mask.width, run.end + radius);
          for (let y = 0; y < mask.height; y++) {
            if (Math.abs(y - run.y) <= radius) fillRun(expected, y, start, end);
          }
        }
        expect(dilateMask(mask, radius)).toEqual(expected);
      }),
    );
  });

  test("erodes a mask as it dilates its inverse", () => {
    fc.assert(
      fc.property(anyMask, fc.oneof(fc.nat(4), fc.nat(70)), (mask, radius) => {
        expect(erodeMask(mask, radius)).toEqual(invertMask(dilateMask(invertMask(mask), radius)));
      }),
    );
  });

  test("opens away a line without moving the block that it touches", () => {
    const mask = parseMask(".......", ".##....", ".#####.", ".......");
    expect(openMask(mask, 2)).toEqual(parseMask(".......", ".##....", ".##....", "......."));
  });

  test("closes only the gaps that are narrower than the square", () => {
    expect(closeMask(parseMask("#..#...#"), 3)).toEqual(parseMask("####...#"));
  });
});

describe("components", () => {
  test("cover the mask exactly", () => {
    fc.assert(
      fc.property(anyMask, (mask) => {
        expect(drawComponents(findComponents(mask), mask)).toEqual(mask);
      }),
    );
  });

  test("join along edges but not at corners", () => {
    const components = findComponents(parseMask("#.#.", "###.", "...#"));
    expect(components.map(({ area }) => area)).toEqual([5, 1]);
  });

  test("have their holes filled, but not bays that reach the border", () => {
    const filled = fillHoles(parseMask("#####", "#.#..", "#####"));
    expect([isPixelSet(filled, 1, 1), isPixelSet(filled, 3, 1)]).toEqual([true, false]);
  });
});

describe("traceContours", () => {
  test("encloses exactly the set pixels, with holes wound the other way", () => {
    fc.assert(
      fc.property(anyMask, (mask) => {
        const areas = traceContours(mask).map(
          (ring) => getPolygonArea(ring) * (isCounterClockwise(ring) ? 1 : -1),
        );
        expect(areas.reduce((sum, area) => sum + area, 0)).toBe(countPixels(mask));
      }),
    );
  });
});
