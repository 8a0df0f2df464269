import type { ReactNode } from "react";
import { ReadingFooter } from "../../reading/ReadingFooter";
import { FindingList } from "../FindingList";
import { FurnitureUnlockCard } from "../FurnitureUnlockCard";
import { useDraggedItem } from "../useDraggedItem";
import { useFindingTexts } from "../useFindingTexts";
import type { ItemProps } from "../useFurnitureEditor";
import { PlaceCard } from "./PlaceCard";

/** The drawbacks, then the best place when that is an improvement, then what is favourable. */
function LiveFindings({ editor, item }: Readonly<ItemProps>): ReactNode {
  const { document, suggestions, drag } = editor;
  const draggedItem = useDraggedItem(drag.slowSampleStore);
  const lines = useFindingTexts(document, draggedItem ?? item);
  const betterPlace = suggestions?.currentBest ? undefined : suggestions?.places.at(0);
  if (!betterPlace || draggedItem) return <FindingList lines={lines} />;
  return (
    <>
      <FindingList lines={lines.filter(({ remedy }) => remedy !== null)} />
      <PlaceCard editor={editor} item={item} place={betterPlace} index={0} />
      <FindingList title="Where it is now" lines={lines.filter(({ remedy }) => remedy === null)} />
    </>
  );
}

export function FindingsTab(props: Readonly<ItemProps>): ReactNode {
  return (
    <>
      <LiveFindings {...props} />
      <FurnitureUnlockCard />
      <ReadingFooter />
    </>
  );
}
