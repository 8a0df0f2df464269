import { isPointInPolygon } from "@roomrose/core/geometry/polygon";
import { describeRegion } from "@roomrose/core/plan/describeRegion";
import { getRegion } from "@roomrose/core/plan/regions";
import type { ReadingSubject } from "@roomrose/core/reading/readingTypes";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useSettings } from "../../hooks/useSettings";
import { AppText } from "../shared/AppText";
import { Banner } from "../shared/Banner";
import { IconButton } from "../shared/IconButton";
import { Panel } from "../shared/Panel";
import { Row } from "../shared/Row";
import { Sheet } from "../shared/Sheet";
import { ElementList } from "./ElementList";
import { ViewerActions } from "./ViewerActions";

interface Props {
  document: SpaceDocument;
  roomId: string | null;
  onSelect: (subject: ReadingSubject) => void;
}

/** Shown while nothing is selected. A wide window has room for the element list as well. */
export function OverviewPanel({ document, roomId, onSelect }: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const isWide = useIsWideLayout();
  const [isListOpen, setIsListOpen] = useState(false);
  const closeList = (): void => setIsListOpen(false);
  const { outline, centre } = getRegion(document.plan, roomId);
  const hasOutline = outline.length > 0;
  const list = <ElementList document={document} roomId={roomId} onSelect={onSelect} />;

  if (isListOpen) {
    const header = (
      <Row>
        <AppText role="heading" variant="title" style={styles.text}>
          All readings
        </AppText>
        <IconButton icon="close" label="Close" variant="filled" onPress={closeList} />
      </Row>
    );
    return (
      <Sheet header={header} onClose={closeList}>
        {list}
      </Sheet>
    );
  }

  return (
    <Panel>
      <Row>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {hasOutline ? "Tap anything to read it" : "Tap a sector to read it"}
          </AppText>
          <AppText color="secondary">
            {hasOutline
              ? describeRegion(document, roomId, unit)
              : "Trace the outline in Edit to read walls and doors."}
          </AppText>
        </View>
        {!isWide && (
          <IconButton
            icon="format-list-bulleted"
            label="All readings"
            variant="filled"
            onPress={() => setIsListOpen(true)}
          />
        )}
      </Row>
      {hasOutline && !isPointInPolygon(centre, outline) && (
        <Banner
          tone="info"
          message="The centre falls outside the outline. You can move it in Edit."
        />
      )}
      <ViewerActions space={document.space} roomId={roomId} />
      {isWide && list}
    </Panel>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
