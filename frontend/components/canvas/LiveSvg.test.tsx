import { render, screen } from "@testing-library/react-native";
import { PixelRatio, StyleSheet } from "react-native";
import { getNativeView } from "../../testing/getNativeView";
import { LiveSvg } from "./LiveSvg";

const SIZE = { width: 411.4, height: 914.3 };

async function renderAtPixelRatio(pixelRatio: number) {
  jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
  await render(<LiveSvg size={SIZE}>{null}</LiveSvg>);
  const [{ scale }] = StyleSheet.flatten(screen.root!.props.style).transform;
  return { scale, ...getNativeView("RNSVGSvgView").props };
}

describe.each([2, 2.625, 3.5])("at a pixel ratio of %s", (pixelRatio) => {
  test("the bitmap has two pixels per point", async () => {
    const { bbWidth } = await renderAtPixelRatio(pixelRatio);
    expect((bbWidth * pixelRatio) / SIZE.width).toBeCloseTo(2, 1);
  });

  test("one unit of the drawing is one point on the screen", async () => {
    const { scale, bbWidth, vbWidth } = await renderAtPixelRatio(pixelRatio);
    expect((bbWidth * scale) / vbWidth).toBeCloseTo(1, 6);
  });
});
