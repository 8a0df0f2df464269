import type { Size } from "@roomrose/core/geometry/size";
import type { Figure } from "@roomrose/core/report/planFigure";
import { useId, useState, type ReactNode, type Ref } from "react";
import { PixelRatio, View } from "react-native";
import Svg, { ClipPath, Defs, G, Image, Path } from "react-native-svg";
import { PNG_WIDTH_PX } from "../../lib/export/exporter";
import { LIGHT_PALETTE } from "../../styles/colors";
import { createThemedStyles, SHADOWS, SPACING } from "../../styles/theme";
import { ShapeList } from "../canvas/ShapeList";
import { createSizeListener } from "../shared/layout/createSizeListener";
import { useCanvasScreenLayout } from "../shared/pages/CanvasScreen";

interface Props {
  figure: Figure;
  imageUri: string | null;
  onImageLoad: () => void;
  /** Receives the full-size view, for capture. */
  figureRef: Ref<View>;
}

/** Lays `figure` out at export size and scales it down, so that a PNG is exactly the preview. */
export function FigurePreview({
  figure,
  imageUri,
  onImageLoad,
  figureRef,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { coveredEdges, isMeasured } = useCanvasScreenLayout();
  const [area, setArea] = useState<Size | null>(null);
  // On Android the image fires no `onLoad` for a cached URI, so each mount adds its own fragment.
  const uriFragment = useId();
  const width = PNG_WIDTH_PX / PixelRatio.get();
  const height = Math.round((width * figure.height) / figure.width);
  const scale = area ? Math.min(area.width / width, area.height / height) : 0;
  const { image } = figure;

  if (!isMeasured) return null;
  return (
    <View
      role="img"
      accessible
      aria-label="Export preview"
      style={[styles.area, coveredEdges]}
      onLayout={createSizeListener(setArea)}
    >
      {area && (
        <View aria-hidden style={[styles.page, { width: width * scale, height: height * scale }]}>
          <View style={[styles.scaled, { width, height, transform: [{ scale }] }]}>
            <View ref={figureRef} collapsable={false} style={styles.paper}>
              <Svg width="100%" height="100%" viewBox={`0 0 ${figure.width} ${figure.height}`}>
                {image && imageUri && (
                  <>
                    <Defs>
                      <ClipPath id="image-clip">
                        <Path d={image.clipPath} />
                      </ClipPath>
                    </Defs>
                    <G clipPath="url(#image-clip)">
                      <Image
                        href={`${imageUri}#${uriFragment}`}
                        x={image.x}
                        y={image.y}
                        width={image.width}
                        height={image.height}
                        onLoad={onImageLoad}
                      />
                    </G>
                  </>
                )}
                <ShapeList shapes={figure.shapes} palette={LIGHT_PALETTE} />
              </Svg>
            </View>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    margin: SPACING.lg,
  },
  page: { overflow: "hidden", borderRadius: SPACING.xs, ...SHADOWS.floating },
  scaled: { position: "absolute", transformOrigin: "left top" },
  paper: { flex: 1, backgroundColor: colors.paper },
}));
