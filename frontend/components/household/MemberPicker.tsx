import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { useHousehold } from "../../hooks/stores/useHousehold";
import { Button } from "../shared/controls/Button";
import { IconButton } from "../shared/controls/IconButton";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";
import { MemberChips } from "./MemberChips";
import { MemberDialog } from "./MemberDialog";

/** Chooses the person that the personal layer is for, or adds the first one. */
export function MemberPicker(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const { members } = useHousehold();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {members.length === 0 ? (
        <>
          <AppText color="secondary">
            Everyone has four favourable directions and four unfavourable ones. Add a person to see
            theirs on this plan.
          </AppText>
          <Button
            label="Add a person"
            icon="account-plus-outline"
            onPress={() => setIsAdding(true)}
          />
        </>
      ) : (
        <Row>
          <MemberChips />
          <IconButton
            icon="account-plus-outline"
            label="Add a person"
            variant="filled"
            onPress={() => setIsAdding(true)}
          />
          <IconButton
            icon="pencil-outline"
            label="Edit household"
            variant="filled"
            onPress={() => navigation.navigate("Household")}
          />
        </Row>
      )}
      {isAdding && <MemberDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}
