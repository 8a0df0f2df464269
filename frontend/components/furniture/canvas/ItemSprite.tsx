import { createViewport } from "@roomrose/core/drawing/viewport";
import { drawFurniture } from "@roomrose/core/furniture/drawing/drawFurniture";
import {
  drawItemHandles,
  drawSelectedItem,
} from "@roomrose/core/furniture/drawing/drawSelectedItem";
import { getBoundingRadius } from "@roomrose/core/furniture/footprint";
import { useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Svg from "react-native-svg";
import { useStore } from "zustand";
import { SIZES } from "../../../styles/theme";
import { useCanvas } from "../../canvas/canvasContext";
import { ShapeList } from "../../canvas/ShapeList";
import type { ItemProps } from "../useFurnitureEditor";

/** Points per metre of the animated transform. It is constant, so a zoom never makes the piece jump. */
const REFERENCE_SCALE = 100;
/** Room for the handles and the facing arrow. */
const MARGIN = 32;
/** Bounds the bitmap that a phone allocates. A piece that is zoomed past it is scaled up. */
const MAX_RADIUS = 500;

/** The selected piece, as a small picture that a drag moves and turns without redrawing it. */
export function ItemSprite({ editor, item }: Readonly<ItemProps>): ReactNode {
  const { view, palette } = useCanvas();
  const { frameStore } = editor.drag;
  const drawnItem = useStore(frameStore, (dragged) =>
    dragged && (dragged.width !== item.width || dragged.depth !== item.depth) ? dragged : item,
  );

  const isDragging = useStore(frameStore, (dragged) => dragged !== null);
  const pose = useSharedValue(item);
  // `isDragging` reruns this after a cancelled drag, which leaves `item` unchanged.
  useLayoutEffect(() => {
    pose.set(frameStore.getState() ?? item);
    return frameStore.subscribe((dragged) => dragged && pose.set(dragged));
  }, [frameStore, item, isDragging, pose]);
  const poseStyle = useAnimatedStyle(() => {
    const { centre, rotationDeg } = pose.get();
    return {
      transform: [
        { translateX: centre.x * REFERENCE_SCALE },
        { translateY: -centre.y * REFERENCE_SCALE },
        { rotate: `${rotationDeg}deg` },
      ],
    };
  });

  const { scale, originX, originY } = view.viewport;
  const radiusM = getBoundingRadius(drawnItem);
  const drawnScale = Math.min(scale, MAX_RADIUS / radiusM);
  const radius = Math.ceil(radiusM * drawnScale) + MARGIN;
  const viewport = createViewport(drawnItem.centre, { x: radius, y: radius }, drawnScale);
  const shapes = [
    ...drawFurniture([drawnItem], editor.document.plan, viewport),
    ...drawSelectedItem(drawnItem, viewport),
    // At rest, `ItemFindingsLayer` draws the handles above the findings.
    ...(isDragging ? drawItemHandles(drawnItem, viewport, SIZES.touchTarget / 2 / scale) : []),
  ];
  const planStyle = {
    left: originX - radius,
    top: originY - radius,
    width: radius * 2,
    height: radius * 2,
    transform: [{ scale: scale / REFERENCE_SCALE }],
  };
  const pictureStyle = {
    transform: [
      { rotate: `${-drawnItem.rotationDeg}deg` },
      { scale: REFERENCE_SCALE / drawnScale },
    ],
  };
  return (
    <View style={[styles.sprite, planStyle]}>
      <Animated.View style={poseStyle}>
        <View style={pictureStyle}>
          <Svg width={radius * 2} height={radius * 2}>
            <ShapeList shapes={shapes} palette={palette} />
          </Svg>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ sprite: { position: "absolute" } });
