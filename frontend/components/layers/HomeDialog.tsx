import { formatBearing } from "@roomrose/core/compass/bearing";
import { MOUNTAINS } from "@roomrose/core/compass/mountains";
import { drawSelectedElement } from "@roomrose/core/drawing/drawSelection";
import { builtYearField } from "@roomrose/core/layers/homeFacing";
import { getCyclicItem } from "@roomrose/core/math/cycle";
import { getElementCaption } from "@roomrose/core/reading/reading";
import { formatMountain } from "@roomrose/core/reading/wording";
import type { SpaceDocument, SpaceElement } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useChangeAnnouncement } from "../../hooks/interaction/useAnnouncement";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { ScenePreview } from "../canvas/ScenePreview";
import { IconButton } from "../shared/controls/IconButton";
import { InputDialog } from "../shared/dialogs/InputDialog";
import { Row } from "../shared/layout/Row";
import { Section } from "../shared/lists/Section";
import { AppText } from "../shared/text/AppText";

const PREVIEW_SIZE = 190;

interface Props {
  document: SpaceDocument;
  /** Not empty. The first is the default. */
  candidates: readonly SpaceElement[];
  onClose: () => void;
}

export function HomeDialog({ document, candidates, onClose }: Readonly<Props>): ReactNode {
  const { library } = useRuntime();
  const { home, compassMark, space } = document;
  const [facingElementId, setFacingElementId] = useState(home.facingElementId);
  const element = candidates.find(({ id }) => id === facingElementId) ?? candidates[0];
  const caption = getElementCaption(document, element);
  const facingText = `${formatBearing(element.facingBearingDeg)} · ${formatMountain(MOUNTAINS[element.mountainIndex])}`;
  useChangeAnnouncement(`${caption} ${facingText}`);

  function selectAdjacentCandidate(step: 1 | -1): void {
    setFacingElementId(getCyclicItem(candidates, candidates.indexOf(element) + step).id);
  }

  async function saveHome(builtYear: number): Promise<void> {
    await library.updateSpace(space.id, (stored) => ({
      ...stored,
      home: { facingElementId: element.id, builtYear },
    }));
    onClose();
  }

  return (
    <InputDialog
      title="Facing and year"
      field={{
        label: "Year built",
        hint: "The year the building was finished.",
        keyboardType: "number-pad",
        autoFocus: false,
      }}
      schema={builtYearField}
      initialText={home.builtYear?.toString()}
      submitLabel="Draw the chart"
      onSubmit={saveHome}
      onCancel={onClose}
    >
      <Section title="Front of the home">
        <Row>
          <IconButton
            icon="chevron-left"
            label="Previous wall or door"
            variant="filled"
            onPress={() => selectAdjacentCandidate(-1)}
          />
          <View style={styles.facing}>
            <AppText variant="caption" color="secondary" isCentred>
              {caption}
            </AppText>
            <AppText variant="subtitle" isCentred>
              {facingText}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label="Next wall or door"
            variant="filled"
            onPress={() => selectAdjacentCandidate(1)}
          />
        </Row>
        <View style={styles.preview}>
          <ScenePreview
            size={PREVIEW_SIZE}
            scene={{
              layout: document,
              roomId: null,
              northAngleDeg: compassMark.planNorthAngleDeg,
              labelLanguage: null,
              showFenjin: false,
              selectedMountainIndex: element.mountainIndex,
            }}
            overlay={(_ring, { viewport }) => drawSelectedElement(element, viewport)}
          />
        </View>
        <AppText variant="caption" color="secondary">
          Usually the main door. For a flat, some use its brightest side or the front of the
          building.
        </AppText>
      </Section>
    </InputDialog>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: "center" }, facing: { flex: 1 } });
