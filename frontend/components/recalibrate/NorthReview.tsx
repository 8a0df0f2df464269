import { useNavigation } from "@react-navigation/native";
import { MOUNTAINS } from "@roomrose/core/compass/mountains";
import { getRingBounds, getRingPlacement } from "@roomrose/core/drawing/ringGeometry";
import { drawNorthChange } from "@roomrose/core/north/drawing/drawNorthChange";
import {
  compareNorth,
  isMeasuredMagneticMark,
  replaceNorth,
} from "@roomrose/core/north/recalibration";
import { getQualifiedElementName } from "@roomrose/core/plan/elements";
import { isReadingBlocked } from "@roomrose/core/reading/directionReading";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useMemo, useState, type ReactNode } from "react";
import { useSave } from "../../hooks/interaction/useSave";
import { useScene } from "../../hooks/plan/useScene";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { showToast } from "../../hooks/stores/useToast";
import { PlanCanvas } from "../canvas/PlanCanvas";
import { SceneLayer } from "../canvas/SceneLayer";
import { ListPanel } from "../editor/ListPanel";
import type { PanelListItem } from "../editor/PanelList";
import { ELEMENT_ICONS } from "../plan/elementIcons";
import { ButtonRow } from "../shared/controls/ButtonRow";
import { Badge } from "../shared/feedback/Badge";
import { Banner } from "../shared/feedback/Banner";
import { SaveFailedBanner } from "../shared/feedback/SaveFailedBanner";
import { Row } from "../shared/layout/Row";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { AppText } from "../shared/text/AppText";
import { FontScaleLimit } from "../shared/text/FontScaleLimit";
import { describeEffect, describeTurn, VERDICT_BADGES } from "./describeComparison";
import { NorthTile } from "./NorthTile";

interface Props {
  document: SpaceDocument;
  north: NorthMeasurement;
  onBack: () => void;
}

/** Shows the saved and the new north together, and replaces the saved one on request. */
export function NorthReview({ document, north, onBack }: Readonly<Props>): ReactNode {
  const navigation = useNavigation();
  const { library } = useRuntime();
  // A copy, so that the figures hold still while the screen closes after a save.
  const [saved] = useState(document);
  const { runSave, hasSaveFailed } = useSave();
  const savedScene = useScene(saved, null);
  const scene = useMemo(
    () => ({ ...savedScene, northAngleDeg: north.planNorthAngleDeg }),
    [savedScene, north],
  );
  const comparison = compareNorth(saved, north);
  const isStillMagnetic =
    isMeasuredMagneticMark(saved.compassMark) &&
    north.source === "manual" &&
    comparison.changeDeg === 0;

  function saveNorth(): Promise<void> {
    return runSave(async () => {
      await library.updateSpace(saved.space.id, (latest) =>
        replaceNorth(latest, north, new Date()),
      );
      showToast("North replaced. Bearings are updated.");
      navigation.goBack();
    });
  }

  function getChangeItems(): PanelListItem[] {
    if (isReadingBlocked(saved.compassMark)) return [];
    return comparison.mountainChanges.map(({ element, newMountainIndex }) => ({
      icon: ELEMENT_ICONS[element.type],
      label: getQualifiedElementName(element, saved),
      detail: `${MOUNTAINS[element.mountainIndex].name} to ${MOUNTAINS[newMountainIndex].name}`,
    }));
  }

  const buttons = [
    { label: "Keep saved", onPress: navigation.goBack },
    { label: "Replace", onPress: saveNorth },
  ];

  return (
    <CanvasScreen
      header={
        <ScreenHeader title="Replace saved north?" onBack={onBack}>
          {comparison.verdict && <Badge {...VERDICT_BADGES[comparison.verdict]} />}
        </ScreenHeader>
      }
    >
      <PlanCanvas
        plan={saved.plan}
        bounds={getRingBounds(getRingPlacement(saved.plan, null))}
        accessibilityLabel="The saved north and the new north on the plan"
      >
        <SceneLayer scene={scene} overlay={(ring) => drawNorthChange(ring, comparison.changeDeg)} />
      </PlanCanvas>
      <ListPanel getItems={getChangeItems} footer={<ButtonRow buttons={buttons} />}>
        {hasSaveFailed && <SaveFailedBanner />}
        <FontScaleLimit>
          <Row>
            <NorthTile kind="saved" north={saved.compassMark} />
            <NorthTile kind="new" north={north} />
          </Row>
        </FontScaleLimit>
        {isStillMagnetic ? (
          <Banner
            tone="warning"
            message="The ring still points to magnetic north. Replace it only if true north is the same where you are."
          />
        ) : (
          <AppText>{`${describeTurn(comparison)}. ${describeEffect(comparison)}`}</AppText>
        )}
      </ListPanel>
    </CanvasScreen>
  );
}
