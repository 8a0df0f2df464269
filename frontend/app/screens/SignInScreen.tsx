import type { ReactNode } from "react";
import { Page } from "../../components/shared/Page";
import { ScreenHeader } from "../../components/shared/ScreenHeader";

export function SignInScreen(): ReactNode {
  return <Page header={<ScreenHeader title="SignIn" />}>{null}</Page>;
}
