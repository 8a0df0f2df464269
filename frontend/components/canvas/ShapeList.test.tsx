import { createPathShape, type PathStyle } from "@roomrose/core/drawing/shapes";
import { render, screen } from "@testing-library/react-native";
import { LIGHT_PALETTE } from "../../styles/colors";
import { getNativeView } from "../../testing/getNativeView";
import { ShapeList } from "./ShapeList";

function createList(style: PathStyle) {
  const shapes = [createPathShape("M0 0L9 9", { stroke: "wall", ...style })];
  return <ShapeList shapes={shapes} palette={LIGHT_PALETTE} />;
}

async function isNativePathReused(firstStyle: PathStyle, secondStyle: PathStyle) {
  await render(createList(firstStyle));
  const firstPath = getNativeView("RNSVGPath");
  await screen.rerender(createList(secondStyle));
  return getNativeView("RNSVGPath") === firstPath;
}

test.each([{ dash: "4 3" }, { strokeWidth: 5 }])(
  "a path that loses %j is remounted",
  async (style) => {
    expect(await isNativePathReused(style, {})).toBe(false);
  },
);

test("a path whose stroke width changes is reused", async () => {
  expect(await isNativePathReused({ strokeWidth: 5 }, { strokeWidth: 2 })).toBe(true);
});
