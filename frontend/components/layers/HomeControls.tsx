import { useNavigation } from "@react-navigation/native";
import { getFacingCandidates } from "@roomrose/core/layers/homeFacing";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { Button } from "../shared/controls/Button";
import { Chip } from "../shared/controls/Chip";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";
import { HomeDialog } from "./HomeDialog";

interface Props {
  document: SpaceDocument;
  hasChart: boolean;
}

/** Sets or changes the two inputs of the Flying Star chart. */
export function HomeControls({ document, hasChart }: Readonly<Props>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const [isEditing, setIsEditing] = useState(false);
  const candidates = getFacingCandidates(document);

  if (candidates.length === 0) {
    return (
      <>
        <AppText color="secondary">
          The chart starts from the way the home faces. Trace its outline first, so that you can
          choose the front.
        </AppText>
        <Button
          label="Trace the outline"
          onPress={() => navigation.navigate("Editor", { spaceId: document.space.id })}
        />
      </>
    );
  }
  return (
    <>
      {hasChart ? (
        <Row>
          <Chip
            icon="pencil-outline"
            label="Change facing or year"
            onPress={() => setIsEditing(true)}
          />
        </Row>
      ) : (
        <>
          <AppText color="secondary">
            A home has a chart of its own, which shows where to rest and where to be busy. It comes
            from the way the home faces and the year it was built.
          </AppText>
          <Button label="Set facing and year" onPress={() => setIsEditing(true)} />
        </>
      )}
      {isEditing && (
        <HomeDialog
          document={document}
          candidates={candidates}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
