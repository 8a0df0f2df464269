import { drawTag } from "@roomrose/core/scan/overlay/drawSurfaces";
import { render, screen } from "@testing-library/react-native";
import { getNativeView } from "../../testing/getNativeView";
import { OverlayDrawing } from "./OverlayDrawing";

const SIZE = { width: 390, height: 844 };

test("moving a text leaves its native view's props unchanged", async () => {
  await render(<OverlayDrawing size={SIZE} shapes={drawTag("2.4 m", { x: 10, y: 20 })} />);
  const initialProps = getNativeView("RNSVGText").props;
  await screen.rerender(<OverlayDrawing size={SIZE} shapes={drawTag("2.4 m", { x: 30, y: 40 })} />);
  expect(getNativeView("RNSVGText").props).toEqual(initialProps);
});
