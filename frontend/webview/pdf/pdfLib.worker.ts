import { classifyPages } from "./classifyPages";
import { compactPage } from "./compactPage";
import { findPageFault } from "./findPageFault";
import { serveRequest } from "./workers";

const PAGE_METHODS = { compactPage, findPageFault };

export type PdfLibRequest =
  | { readonly method: "classifyPages"; readonly file: Blob }
  | {
      readonly method: keyof typeof PAGE_METHODS;
      readonly file: Blob;
      readonly pageNumber: number;
    };

serveRequest(async (request: PdfLibRequest) => {
  const data = await request.file.arrayBuffer();
  return request.method === "classifyPages"
    ? classifyPages(data)
    : PAGE_METHODS[request.method](data, request.pageNumber);
});
