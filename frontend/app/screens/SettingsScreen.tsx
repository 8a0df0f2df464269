import type { ReactNode } from "react";
import { RingIllustration } from "../../components/canvas/RingIllustration";
import { AboutSection } from "../../components/settings/AboutSection";
import { SettingsForm } from "../../components/settings/SettingsForm";
import { FigurePage } from "../../components/shared/pages/FigurePage";
import { ScreenHeader } from "../../components/shared/pages/ScreenHeader";

/** The header and the controls that the ring previews. */
const RESERVED_HEIGHT = 280;

export function SettingsScreen(): ReactNode {
  return (
    <FigurePage
      header={<ScreenHeader title="Scan settings" />}
      renderFigure={(size) => <RingIllustration size={size} />}
      reservedHeight={RESERVED_HEIGHT}
    >
      <SettingsForm />
      <AboutSection />
    </FigurePage>
  );
}
