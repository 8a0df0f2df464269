import { createLayer } from "@roomrose/core/layers/createLayer";
import type { Layer, LayerKind } from "@roomrose/core/layers/layerTypes";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useMemo, useState } from "react";
import { useSelectedMember } from "../../hooks/stores/useHousehold";
import { useCanUseFeature } from "../../hooks/stores/useTier";

export interface LayerChoice {
  /** Null for the default view of the 24 mountains. */
  readonly kind: LayerKind | null;
  readonly yearOffset: number;
  /** Null unless `kind` is set, unlocked and has all its inputs. */
  readonly layer: Layer | null;
  readonly setKind: (kind: LayerKind | null) => void;
  readonly setYearOffset: (yearOffset: number) => void;
}

export function useLayerChoice(document: SpaceDocument): LayerChoice {
  const [kind, setKind] = useState<LayerKind | null>(null);
  const [yearOffset, setYearOffset] = useState(0);
  const member = useSelectedMember();
  const isUnlocked = useCanUseFeature("fullReading");

  const layer = useMemo(() => {
    if (kind === null || !isUnlocked) return null;
    return createLayer(kind, { document, member, yearOffset, now: new Date() });
  }, [kind, isUnlocked, document, member, yearOffset]);

  return { kind, yearOffset, layer, setKind, setYearOffset };
}
