import type { Download, Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { tapButton } from "./app";

/** Exports from the Export screen, where `format` must already be selected. */
export async function exportFile(page: Page, format: "PDF" | "PNG"): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent("download", { timeout: 120_000 }),
    tapButton(page, `Export ${format}`),
  ]);
  return download;
}

/** The text of every page, with white space removed, since PDF text runs split it unpredictably. */
export async function readPdfText(download: Download): Promise<string> {
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdf = await getDocument({ data: new Uint8Array(await readFile(await download.path())) })
    .promise;
  let text = "";
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    text += items.map((item) => ("str" in item ? item.str : "")).join("");
  }
  await pdf.destroy();
  return text.replace(/\s/g, "");
}
