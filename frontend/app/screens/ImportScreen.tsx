import type { ReactNode } from "react";
import { ImageWorkerProvider } from "../../components/import/ImageWorkerProvider";
import { ImportFlow } from "../../components/import/ImportFlow";

export function ImportScreen(): ReactNode {
  return (
    <ImageWorkerProvider>
      <ImportFlow />
    </ImageWorkerProvider>
  );
}
