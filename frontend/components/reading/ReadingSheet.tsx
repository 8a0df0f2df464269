import type { Layer } from "@roomrose/core/layers/layerTypes";
import { getReading } from "@roomrose/core/reading/reading";
import type { ReadingSubject } from "@roomrose/core/reading/readingTypes";
import { getAdjacentSubject } from "@roomrose/core/reading/subjects";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { CornerTargets } from "../furniture/CornerTargets";
import { IconButton } from "../shared/controls/IconButton";
import { Sheet } from "../shared/panels/Sheet";
import { FontScaleLimit } from "../shared/text/FontScaleLimit";
import { ElementLabelButton } from "./ElementLabelButton";
import { ReadingBody } from "./ReadingBody";
import { ReadingCaption } from "./ReadingCaption";
import { ReadingHeadline } from "./ReadingHeadline";

interface Props {
  document: SpaceDocument;
  subject: ReadingSubject;
  /** The room that the ring is centred on. */
  roomId: string | null;
  /** The layer displayed on the plan. Its entries lead the reading. */
  layer?: Layer | null;
  onSelect: (subject: ReadingSubject) => void;
  onClose: () => void;
}

/** The reading of an element or a ring sector. Requires a `CanvasScreen` ancestor. */
export function ReadingSheet({
  document,
  subject,
  roomId,
  layer,
  onSelect,
  onClose,
}: Readonly<Props>): ReactNode {
  const isHeadlinePinned = !useIsShortWindow();
  const reading = getReading(document, subject, roomId);
  const caption = reading.status === "ready" ? reading.caption : reading.name;
  const headline = reading.status === "ready" && <ReadingHeadline reading={reading} />;

  const header = (
    <>
      <View style={styles.toolbar}>
        <View style={styles.caption}>
          <FontScaleLimit>
            {subject.kind === "element" ? (
              <ElementLabelButton
                document={document}
                elementId={subject.elementId}
                caption={caption}
              />
            ) : (
              <ReadingCaption caption={caption} />
            )}
          </FontScaleLimit>
        </View>
        <IconButton
          icon="chevron-left"
          label="Previous"
          variant="plain"
          onPress={() => onSelect(getAdjacentSubject(document, subject, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next"
          variant="plain"
          onPress={() => onSelect(getAdjacentSubject(document, subject, 1))}
        />
        <IconButton icon="close" label="Close reading" variant="filled" onPress={onClose} />
      </View>
      {isHeadlinePinned && headline}
    </>
  );

  return (
    <Sheet
      header={header}
      contentKey={subject}
      isCompact={reading.status === "blocked"}
      onClose={onClose}
    >
      {!isHeadlinePinned && headline}
      <ReadingBody
        reading={reading}
        spaceId={document.space.id}
        layer={layer}
        onSelectMountain={(mountainIndex) => onSelect({ kind: "sector", mountainIndex })}
      >
        {subject.kind === "element" && (
          <CornerTargets layout={document} cornerId={subject.elementId} />
        )}
      </ReadingBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center" },
  caption: { flex: 1 },
});
