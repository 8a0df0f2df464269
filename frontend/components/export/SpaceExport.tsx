import { createCoverFigure } from "@roomrose/core/report/coverFigure";
import { addLayersToExport, getExportableLayers } from "@roomrose/core/report/exportLayers";
import type { ExportRequest } from "@roomrose/core/report/exportRequest";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useMutation } from "@tanstack/react-query";
import { format as formatDate } from "date-fns/format";
import { useMemo, useState, type ReactNode } from "react";
import type { View } from "react-native";
import { useFixedObjects } from "../../hooks/plan/useFixedObjects";
import { useFileUri } from "../../hooks/queries/fileQueries";
import { useServices } from "../../hooks/runtime/useRuntime";
import { useHousehold } from "../../hooks/stores/useHousehold";
import { useSettings } from "../../hooks/stores/useSettings";
import { REPORT_THEME } from "../../lib/export/exportFonts";
import { shareExport } from "../../lib/export/shareExport";
import { PictureStatusBadge } from "../account/PictureStatusBadge";
import { Button } from "../shared/controls/Button";
import { Banner } from "../shared/feedback/Banner";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { Panel } from "../shared/panels/Panel";
import { applyOptionChanges, DEFAULT_EXPORT_OPTIONS } from "./exportOptions";
import { ExportOptionsForm } from "./ExportOptionsForm";
import { FigurePreview } from "./FigurePreview";

interface Props {
  document: SpaceDocument;
  roomId: string | null;
}

export function SpaceExport({ document: storedDocument, roomId }: Readonly<Props>): ReactNode {
  const document = useFixedObjects(storedDocument);
  const { exporter } = useServices();
  const settings = useSettings();
  const { imagePath } = document.plan;
  const imageUri = useFileUri(imagePath);
  const { members } = useHousehold();
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const [figureView, setFigureView] = useState<View | null>(null);
  const [loadedImageUri, setLoadedImageUri] = useState<string | null>(null);
  const isImageReady = imagePath === null || (imageUri !== null && imageUri === loadedImageUri);

  const layers = useMemo(
    () => getExportableLayers(document, members, new Date()),
    [document, members],
  );
  const request = useMemo((): ExportRequest => {
    const { layerIds, ...figureOptions } = options;
    const dateText = formatDate(new Date(), "d MMMM yyyy");
    return addLayersToExport(
      { ...figureOptions, document, roomId, settings, dateText },
      layers.filter(({ id }) => layerIds.includes(id)).map(({ layer }) => layer),
      REPORT_THEME,
    );
  }, [options, document, roomId, settings, layers]);
  const figure = useMemo(() => createCoverFigure(request), [request]);
  const sharing = useMutation({
    mutationFn: (view: View) => shareExport(exporter, request, { figureView: view, imageUri }),
  });

  const header = (
    <ScreenHeader title="Export">
      {imagePath !== null && <PictureStatusBadge fileName={imagePath} />}
    </ScreenHeader>
  );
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
        isDisabled={!figureView || !isImageReady}
        onPress={() => figureView && sharing.mutateAsync(figureView).catch(console.warn)}
      />
    </>
  );
  return (
    <CanvasScreen header={header}>
      <FigurePreview
        figure={figure}
        imageUri={imageUri}
        onImageLoad={() => setLoadedImageUri(imageUri)}
        figureRef={setFigureView}
      />
      <Panel footer={footer}>
        <ExportOptionsForm
          options={options}
          layers={layers}
          onChange={(changes) => setOptions(applyOptionChanges(options, changes))}
        />
      </Panel>
    </CanvasScreen>
  );
}
