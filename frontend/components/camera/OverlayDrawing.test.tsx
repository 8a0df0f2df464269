import { drawTag } from "@roomrose/core/scan/overlay/drawSurfaces";
import { render, screen } from "@testing-library/react-native";
import { PixelRatio, StyleSheet } from "react-native";
import { OverlayDrawing } from "./OverlayDrawing";

const SIZE = { width: 411.4, height: 914.3 };

function getNativeProps(typePrefix: string) {
  return screen.container.queryAll(({ type }) => type.startsWith(typePrefix))[0].props;
}

async function renderAtPixelRatio(pixelRatio: number) {
  jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
  await render(<OverlayDrawing size={SIZE} shapes={[]} />);
  const [{ scale }] = StyleSheet.flatten(screen.root!.props.style).transform;
  return { scale, ...getNativeProps("RNSVGSvgView") };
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

test("moving a text leaves its native node's props unchanged", async () => {
  await render(<OverlayDrawing size={SIZE} shapes={drawTag("2.4 m", { x: 10, y: 20 })} />);
  const initialProps = getNativeProps("RNSVGText");
  await screen.rerender(<OverlayDrawing size={SIZE} shapes={drawTag("2.4 m", { x: 30, y: 40 })} />);
  expect(getNativeProps("RNSVGText")).toEqual(initialProps);
});
