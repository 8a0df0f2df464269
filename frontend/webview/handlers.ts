import { detectSlant } from "@roomrose/core/imaging/detectSlant";
import { frameWholeSource } from "@roomrose/core/imaging/framing";
import { isBlankPicture } from "@roomrose/core/imaging/isBlankPicture";
import { SLANT_DETECTION_SIDE_PX } from "@roomrose/core/imaging/limits";
import { UPRIGHT_ORIENTATION } from "@roomrose/core/imaging/orientation";
import { UNIT_QUAD } from "@roomrose/core/imaging/quad";
import {
  analyzePicture,
  getWallLines,
  suggestOpenings,
  traceOutline,
  traceRoom,
  type PlanAnalysis,
} from "@roomrose/core/tracing/tracer";
import { byteLength, toByteArray } from "base64-js";
import {
  CHUNK_BYTES,
  type FileSlot,
  type MethodName,
  type MethodParams,
  type MethodResult,
  type WorkerRequest,
} from "../lib/imageWorker/protocol";
import { canInflate } from "./canInflate";
import { convertToJpeg, convertToPixels } from "./canvas";
import { renderPhoto } from "./photo";
import { Source } from "./source";

type Handlers = {
  [Name in MethodName]: (params: MethodParams<Name>) => Promise<MethodResult<Name>>;
};

const THUMBNAIL_SIDE_PX = 480;

const uploads: Record<FileSlot, BlobPart[]> = { source: [], plan: [] };
let source: Source | null = null;
let sourceOrientation = UPRIGHT_ORIENTATION;
let analysis: PlanAnalysis | null = null;
let outputBase64 = "";

function getSource(): Source {
  return (source ??= new Source(new Blob(uploads.source.splice(0)), sourceOrientation));
}

async function getAnalysis(): Promise<PlanAnalysis> {
  if (analysis) return analysis;
  const { canvas } = await renderPhoto(new Blob(uploads.plan), UPRIGHT_ORIENTATION, (size) => ({
    quad: UNIT_QUAD,
    size,
  }));
  analysis = analyzePicture(convertToPixels(canvas));
  return analysis;
}

const handlers: Handlers = {
  async writeChunk({ slot, offset, base64, orientation = UPRIGHT_ORIENTATION }) {
    if (offset === 0) uploads[slot] = [];
    uploads[slot].push(toByteArray(base64) as Uint8Array<ArrayBuffer>);
    if (slot === "plan") {
      analysis = null;
    } else {
      await source?.dispose();
      source = null;
      sourceOrientation = orientation;
    }
    return null;
  },
  async canInflate() {
    const data = await new Blob(uploads.source).arrayBuffer();
    return canInflate(new Uint8Array(data));
  },
  countPages: () => getSource().countPages(),
  measureSource: ({ pageNumber }) => getSource().measure(pageNumber),
  renderThumbnail: async ({ pageNumber }) =>
    convertToJpeg(await getSource().renderThumbnail(pageNumber, THUMBNAIL_SIDE_PX)),
  async renderPlan({ pageNumber, framing }) {
    const dataUri = convertToJpeg(await getSource().renderFraming(pageNumber, framing));
    outputBase64 = dataUri.slice(dataUri.indexOf(",") + 1);
    return byteLength(outputBase64);
  },
  // CHUNK_BYTES is a multiple of 3, and base64 encodes each 3 bytes as 4 characters.
  readChunk: async ({ offset }) =>
    outputBase64.slice((offset / 3) * 4, ((offset + CHUNK_BYTES) / 3) * 4),
  async inspectSource({ pageNumber }) {
    const framing = frameWholeSource(
      await getSource().measure(pageNumber),
      SLANT_DETECTION_SIDE_PX,
    );
    const pixels = convertToPixels(await getSource().renderFraming(pageNumber, framing));
    return { isBlank: isBlankPicture(pixels), slantCorners: detectSlant(pixels) };
  },
  traceOutline: async () => traceOutline(await getAnalysis()).polygon,
  async tracePlan() {
    const planAnalysis = await getAnalysis();
    return { outline: traceOutline(planAnalysis), wallLines: getWallLines(planAnalysis) };
  },
  traceRoom: async (tap) => traceRoom(await getAnalysis(), tap),
  suggestOpenings: async (polygon) => suggestOpenings(await getAnalysis(), polygon),
};

export function handleRequest<Name extends MethodName>({
  method,
  params,
}: WorkerRequest<Name>): Promise<MethodResult<Name>> {
  return handlers[method](params);
}
