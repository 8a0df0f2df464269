import type { ReactNode } from "react";
import { AboutSection } from "../../components/settings/AboutSection";
import { SettingsForm } from "../../components/settings/SettingsForm";
import { Page } from "../../components/shared/Page";
import { ScreenHeader } from "../../components/shared/ScreenHeader";

export function SettingsScreen(): ReactNode {
  return (
    <Page header={<ScreenHeader title="Scan settings" />}>
      <SettingsForm />
      <AboutSection />
    </Page>
  );
}
