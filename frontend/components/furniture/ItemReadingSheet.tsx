import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import { getItemReading } from "@roomrose/core/furniture/itemReading";
import type { Layer } from "@roomrose/core/layers/layerTypes";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ReadingBody } from "../reading/ReadingBody";
import { ReadingCaption } from "../reading/ReadingCaption";
import { ReadingHeadline } from "../reading/ReadingHeadline";
import { Chip } from "../shared/controls/Chip";
import { IconButton } from "../shared/controls/IconButton";
import { Row } from "../shared/layout/Row";
import { Sheet } from "../shared/panels/Sheet";
import { ItemFindings } from "./ItemFindings";

interface Props {
  document: SpaceDocument;
  item: FurnitureItem;
  /** The room that the ring is centred on. */
  roomId: string | null;
  layer?: Layer | null;
  /** Opens the piece for editing. The editor omits it, and lists the findings itself. */
  onEdit?: () => void;
  onSelectMountain: (mountainIndex: number) => void;
  onClose: () => void;
}

/** The direction reading and the findings of a piece. Requires a `CanvasScreen` ancestor. */
export function ItemReadingSheet({
  document,
  item,
  roomId,
  layer,
  onEdit,
  onSelectMountain,
  onClose,
}: Readonly<Props>): ReactNode {
  const reading = getItemReading(document, item, roomId);
  const header = (
    <Row>
      <View style={styles.caption}>
        <ReadingCaption caption={reading.status === "ready" ? reading.caption : reading.name} />
      </View>
      {onEdit && <Chip icon="cursor-move" label="Move" onPress={onEdit} />}
      <IconButton icon="close" label="Close reading" variant="filled" onPress={onClose} />
    </Row>
  );
  return (
    <Sheet header={header} onClose={onClose}>
      {reading.status === "ready" && <ReadingHeadline reading={reading} />}
      <ReadingBody
        reading={reading}
        spaceId={document.space.id}
        layer={layer}
        onSelectMountain={onSelectMountain}
      >
        {onEdit && <ItemFindings layout={document} item={item} />}
      </ReadingBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
