import type { Declination } from "@roomrose/core/north/declination";
import { useMemo, useState, type ReactNode } from "react";
import { usePermissionsQuery } from "../../hooks/queries/compassQueries";
import { useSettings } from "../../hooks/stores/useSettings";
import { LoadingView } from "../shared/feedback/LoadingView";
import { Page } from "../shared/pages/Page";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { CameraRefused } from "./CameraRefused";
import { ImportInsteadButton } from "./ImportInsteadButton";
import { OverrideConfirmation } from "./OverrideConfirmation";
import { PermissionRequest } from "./PermissionRequest";
import { DeclinationContext } from "./useDeclination";
import { useDeviceDeclination } from "./useDeviceDeclination";

interface Props {
  /** The way on without a camera. Defaults to importing a plan. */
  alternative?: ReactNode;
  /** Defaults to navigating back. */
  onBack?: () => void;
  children: ReactNode;
}

/** Mounts `children` once the camera is allowed and location is decided, and provides declination. */
export function PermissionGate({
  alternative = <ImportInsteadButton />,
  onBack,
  children,
}: Readonly<Props>): ReactNode {
  const { data: statuses, refetch } = usePermissionsQuery();
  const { declinationOverrideDeg: overrideDeg } = useSettings();
  const [isOverrideConfirmed, setIsOverrideConfirmed] = useState<boolean | null>(null);
  // Stays true, so that a one-time permission expiring in the background cannot discard a scan.
  const [isOpen, setIsOpen] = useState(false);

  const isLocationGranted = statuses?.location === "granted";
  const deviceDeclination = useDeviceDeclination(isLocationGranted);
  const usesOverride = isOverrideConfirmed ?? isLocationGranted;
  const override = useMemo(
    (): Declination | null =>
      usesOverride && overrideDeg !== null
        ? { angleDeg: overrideDeg, source: "override", latitude: null }
        : null,
    [usesOverride, overrideDeg],
  );

  function renderPrompt(): ReactNode {
    const header = <ScreenHeader title="Permissions" onBack={onBack} />;
    const renderPage = (content: ReactNode): ReactNode => <Page header={header}>{content}</Page>;
    if (!statuses) return renderPage(<LoadingView label="Checking permissions" />);
    const { camera, location } = statuses;
    if (camera === "denied" || camera === "blocked") {
      return renderPage(
        <CameraRefused
          canAskAgain={camera === "denied"}
          alternative={alternative}
          onAnswered={() => refetch()}
        />,
      );
    }
    if (camera === "undetermined" || location === "undetermined") {
      return <PermissionRequest header={header} statuses={statuses} onAnswered={() => refetch()} />;
    }
    if (!isLocationGranted && overrideDeg !== null && isOverrideConfirmed === null) {
      return renderPage(
        <OverrideConfirmation overrideDeg={overrideDeg} onAnswer={setIsOverrideConfirmed} />,
      );
    }
    return null;
  }

  if (!isOpen) {
    const prompt = renderPrompt();
    if (prompt) return prompt;
    setIsOpen(true);
  }
  return <DeclinationContext value={deviceDeclination ?? override}>{children}</DeclinationContext>;
}
