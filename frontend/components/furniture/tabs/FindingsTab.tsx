import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ReadingFooter } from "../../reading/ReadingFooter";
import { FurnitureUnlockCard } from "../FurnitureUnlockCard";
import { ItemFindings } from "../ItemFindings";
import type { ItemProps } from "../useFurnitureEditor";
import { PlaceCard } from "./PlaceCard";

function LiveFindings({ editor, item }: Readonly<ItemProps>): ReactNode {
  return <ItemFindings layout={editor.document} item={useStore(editor.drag.sampleStore) ?? item} />;
}

/** The piece's findings, followed by the best place for it when that is an improvement. */
export function FindingsTab({ editor, item }: Readonly<ItemProps>): ReactNode {
  const { suggestions, drag } = editor;
  const isDragging = useStore(drag.sampleStore, (dragged) => dragged !== null);
  const betterPlace = suggestions?.currentBest ? undefined : suggestions?.places.at(0);
  return (
    <>
      <LiveFindings editor={editor} item={item} />
      {betterPlace && !isDragging && (
        <PlaceCard editor={editor} item={item} place={betterPlace} index={0} />
      )}
      <FurnitureUnlockCard />
      <ReadingFooter />
    </>
  );
}
