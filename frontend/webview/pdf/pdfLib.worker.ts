import { classifyPages } from "./classifyPages";
import { compactPage } from "./compactPage";
import { serveRequest } from "./workers";

export type PdfLibRequest =
  | { readonly method: "classifyPages"; readonly file: Blob }
  | { readonly method: "compactPage"; readonly file: Blob; readonly pageNumber: number };

serveRequest(async (request: PdfLibRequest) => {
  const data = await request.file.arrayBuffer();
  return request.method === "classifyPages"
    ? classifyPages(data)
    : compactPage(data, request.pageNumber);
});
