import type { ReactNode } from "react";
import { Page } from "../../components/shared/Page";
import { ScreenHeader } from "../../components/shared/ScreenHeader";

export function ImportScreen(): ReactNode {
  return <Page header={<ScreenHeader title="Import" />}>{null}</Page>;
}
