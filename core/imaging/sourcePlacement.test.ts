import { getFraming } from "./framing";
import { getSourcePlacement } from "./sourcePlacement";

const PAGE = { size: { width: 800, height: 400 }, isScalable: true };
const BOTTOM_RIGHT_QUARTER = { min: { x: 0.5, y: 0.5 }, max: { x: 1, y: 1 } };

test.each([
  { quarterTurns: 0, left: -1000, top: -500, width: 2000, height: 1000 },
  { quarterTurns: 1, left: -500, top: -1000, width: 1000, height: 2000 },
  { quarterTurns: 2, left: -1000, top: -500, width: 2000, height: 1000 },
  { quarterTurns: 3, left: -500, top: -1000, width: 1000, height: 2000 },
])("places a page that is cropped after $quarterTurns quarter turns", (expected) => {
  const { quarterTurns } = expected;
  const framing = getFraming(
    PAGE,
    { corners: null, quarterTurns, crop: BOTTOM_RIGHT_QUARTER },
    1000,
  );
  expect(getSourcePlacement(framing)).toEqual(expected);
});
