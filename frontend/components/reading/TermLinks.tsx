import { useNavigation } from "@react-navigation/native";
import { TERMS, type TermId } from "@roomrose/core/reading/terms";
import { memo, useState, type ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import type { GuideTopicId } from "../guide/guideTopics";
import { Button } from "../shared/controls/Button";
import { Chip } from "../shared/controls/Chip";
import { Dialog } from "../shared/dialogs/Dialog";
import { Row } from "../shared/layout/Row";

const TERM_TOPICS: Record<TermId, GuideTopicId> = {
  mountain: "mountains",
  trigram: "mountains",
  fineDivision: "divisions",
  voidLine: "divisions",
  facing: "facing",
  trueNorth: "north",
  kua: "layers",
  flyingStars: "layers",
  palace: "layers",
  sitting: "layers",
  liChun: "layers",
};

interface Props {
  termIds: readonly TermId[];
}

/** A chip for each term, which opens its definition and a link to the guide. */
export const TermLinks = memo(function TermLinks({ termIds }: Readonly<Props>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const [openTermId, setOpenTermId] = useState<TermId | null>(null);

  function openGuide(termId: TermId): void {
    setOpenTermId(null);
    navigation.navigate("Guide", { topic: TERM_TOPICS[termId] });
  }

  return (
    <Row canWrap>
      {termIds.map((termId) => (
        <Chip
          key={termId}
          icon="help-circle-outline"
          label={TERMS[termId].name}
          accessibilityLabel={`Explain: ${TERMS[termId].name}`}
          onPress={() => setOpenTermId(termId)}
        />
      ))}
      {openTermId !== null && (
        <Dialog
          title={TERMS[openTermId].name}
          message={TERMS[openTermId].definition}
          onClose={() => setOpenTermId(null)}
        >
          <Button
            label="More in the guide"
            icon="book-open-variant"
            variant="secondary"
            onPress={() => openGuide(openTermId)}
          />
        </Dialog>
      )}
    </Row>
  );
});
