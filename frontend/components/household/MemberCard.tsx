import { getLuoShuTrigram, getTrigramCharacter } from "@roomrose/core/compass/trigrams";
import { getKuaGroup } from "@roomrose/core/layers/charts/eightMansions";
import type { HouseholdMember } from "@roomrose/core/layers/household/householdSchema";
import { createPersonalLayer } from "@roomrose/core/layers/personalLayer";
import { capitalizeText } from "@roomrose/core/text/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../hooks/stores/useSettings";
import { SPACING } from "../../styles/theme";
import { HighlightBadges } from "../layers/HighlightBadges";
import { CharacterTile } from "../reading/CharacterTile";
import { IconButton } from "../shared/controls/IconButton";
import { Section } from "../shared/lists/Section";
import { AppText } from "../shared/text/AppText";

interface Props {
  member: HouseholdMember;
  onEdit: () => void;
  onRemove: () => void;
}

export function MemberCard({ member, onEdit, onRemove }: Readonly<Props>): ReactNode {
  const { labelLanguage } = useSettings();
  const layer = createPersonalLayer(member);
  return (
    <Section variant="card">
      <View style={styles.row}>
        <CharacterTile
          character={getTrigramCharacter(getLuoShuTrigram(member.kua), labelLanguage)}
          size={48}
        />
        <View style={styles.text}>
          <AppText role="heading" variant="subtitle">
            {member.name}
          </AppText>
          <AppText
            variant="caption"
            color="secondary"
          >{`Kua ${member.kua} · ${capitalizeText(getKuaGroup(member.kua))}\u00a0group`}</AppText>
        </View>
        <IconButton
          icon="pencil-outline"
          label={`Edit ${member.name}`}
          variant="plain"
          onPress={onEdit}
        />
        <IconButton
          icon="delete-outline"
          label={`Remove ${member.name}`}
          variant="plain"
          onPress={onRemove}
        />
      </View>
      <HighlightBadges highlights={layer.highlights} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, marginLeft: SPACING.md },
});
