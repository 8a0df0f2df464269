import type { ReactNode } from "react";
import { MemberList } from "../../components/household/MemberList";
import { Page } from "../../components/shared/pages/Page";
import { ScreenHeader } from "../../components/shared/pages/ScreenHeader";

export function HouseholdScreen(): ReactNode {
  return (
    <Page header={<ScreenHeader title="Household" />}>
      <MemberList />
    </Page>
  );
}
