import type { Layer } from "@roomrose/core/layers/layerTypes";
import type { ReactNode } from "react";
import { useIsLargeText } from "../../hooks/layout/useIsLargeText";
import { IconButton } from "../shared/controls/IconButton";
import { PanelTitle } from "../shared/panels/PanelTitle";
import { Sheet } from "../shared/panels/Sheet";
import { AppText } from "../shared/text/AppText";
import { LayerDetails } from "./LayerDetails";

interface Props {
  layer: Layer;
  onClose: () => void;
}

export function LayerSheet({ layer, onClose }: Readonly<Props>): ReactNode {
  const isSubtitlePinned = !useIsLargeText();
  const header = (
    <PanelTitle title={layer.title} subtitle={isSubtitlePinned ? layer.subtitle : undefined}>
      <IconButton icon="close" label="Close details" variant="filled" onPress={onClose} />
    </PanelTitle>
  );
  return (
    <Sheet header={header} onClose={onClose}>
      {!isSubtitlePinned && <AppText color="secondary">{layer.subtitle}</AppText>}
      <LayerDetails layer={layer} />
    </Sheet>
  );
}
