import { createCoverFigure } from "@roomrose/core/report/coverFigure";
import type { ExportRequest } from "@roomrose/core/report/exportRequest";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useMutation } from "@tanstack/react-query";
import { format as formatDate } from "date-fns/format";
import { useMemo, useState, type ReactNode } from "react";
import type { View } from "react-native";
import { useFileUri } from "../../hooks/queries/fileQueries";
import { useServices } from "../../hooks/useRuntime";
import { useSettings } from "../../hooks/useSettings";
import { shareExport } from "../../lib/export/shareExport";
import { Banner } from "../shared/Banner";
import { Button } from "../shared/Button";
import { CanvasScreen } from "../shared/CanvasScreen";
import { Panel } from "../shared/Panel";
import { ScreenHeader } from "../shared/ScreenHeader";
import { ExportOptionsForm, type ExportOptions } from "./ExportOptionsForm";
import { FigurePreview } from "./FigurePreview";

interface Props {
  document: SpaceDocument;
  roomId: string | null;
}

export function SpaceExport({ document, roomId }: Readonly<Props>): ReactNode {
  const { exporter } = useServices();
  const settings = useSettings();
  const imageUri = useFileUri(document.plan.imagePath);
  const [options, setOptions] = useState<ExportOptions>({
    format: "pdf",
    includeRing: true,
    includeLabels: true,
  });
  const [figureView, setFigureView] = useState<View | null>(null);
  const [loadedImageUri, setLoadedImageUri] = useState<string | null>(null);

  const request = useMemo(
    (): ExportRequest => ({
      ...options,
      document,
      roomId,
      settings,
      dateText: formatDate(new Date(), "d MMMM yyyy"),
    }),
    [options, document, roomId, settings],
  );
  const figure = useMemo(() => createCoverFigure(request), [request]);
  const sharing = useMutation({
    mutationFn: (view: View) => shareExport(exporter, request, { figureView: view, imageUri }),
  });

  const footer = (
    <>
      {sharing.isError && (
        <Banner
          tone="error"
          title="Couldn't export"
          message="Check that this device has free storage, then try again."
        />
      )}
      <Button
        label={`Export ${options.format.toUpperCase()}`}
        icon="export-variant"
        isDisabled={!figureView || imageUri !== loadedImageUri}
        onPress={() => figureView && sharing.mutateAsync(figureView).catch(console.warn)}
      />
    </>
  );
  return (
    <CanvasScreen header={<ScreenHeader title="Export" />}>
      <FigurePreview
        figure={figure}
        imageUri={imageUri}
        onImageLoad={() => setLoadedImageUri(imageUri)}
        figureRef={setFigureView}
      />
      <Panel footer={footer}>
        <ExportOptionsForm options={options} onChange={setOptions} />
      </Panel>
    </CanvasScreen>
  );
}
