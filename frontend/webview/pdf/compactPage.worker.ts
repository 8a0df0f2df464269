import { compactPage, type CompactionRequest } from "./compactPage";

self.onmessage = async ({ data }: MessageEvent<CompactionRequest>): Promise<void> => {
  try {
    const result = await compactPage(await data.file.arrayBuffer(), data.pageNumber);
    self.postMessage(result, { transfer: result.bytes ? [result.bytes.buffer] : [] });
  } catch (error) {
    self.postMessage(new Error(String(error)));
  }
};
