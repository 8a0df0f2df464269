import type { Layer } from "@roomrose/core/layers/layerTypes";
import type { Reading } from "@roomrose/core/reading/readingTypes";
import type { ReactNode } from "react";
import { Banner } from "../shared/feedback/Banner";
import { BlockedNotice } from "./BlockedNotice";
import { ReadingDetails } from "./ReadingDetails";
import { ReadingFooter } from "./ReadingFooter";

interface Props {
  reading: Reading;
  spaceId: string;
  layer?: Layer | null;
  onSelectMountain: (mountainIndex: number) => void;
  children?: ReactNode;
}

/** Everything below a reading's headline, in the form that the user's tier allows. */
export function ReadingBody({
  reading,
  spaceId,
  layer = null,
  onSelectMountain,
  children,
}: Readonly<Props>): ReactNode {
  return (
    <>
      {reading.status === "ready" && reading.boundaryNote !== null && (
        <Banner tone="info" icon="arrow-collapse-horizontal" message={reading.boundaryNote} />
      )}
      {children}
      {reading.status === "ready" ? (
        <ReadingDetails reading={reading} layer={layer} onSelectMountain={onSelectMountain} />
      ) : (
        <BlockedNotice reading={reading} spaceId={spaceId} />
      )}
      <ReadingFooter />
    </>
  );
}
