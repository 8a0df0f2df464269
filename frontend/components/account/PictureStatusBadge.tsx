import type { ReactNode } from "react";
import { useDelayedFlag } from "../../hooks/interaction/useDelayedFlag";
import { useFileUriQuery } from "../../hooks/queries/fileQueries";
import { Badge } from "../shared/feedback/Badge";

/** A picture that is already on the device loads well within this time. */
const LOCAL_LOAD_MS = 400;

/** Explains why a synced plan's picture is not on screen yet. */
export function PictureStatusBadge({ fileName }: Readonly<{ fileName: string }>): ReactNode {
  const { data: uri, isFetched } = useFileUriQuery(fileName);
  if (!useDelayedFlag(!uri, LOCAL_LOAD_MS)) return null;
  return isFetched ? (
    <Badge label="Picture not downloaded yet" icon="cloud-off-outline" tone="warning" />
  ) : (
    <Badge label="Downloading picture" icon="cloud-download-outline" tone="info" />
  );
}
