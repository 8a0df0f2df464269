/** Reads a file that `buildWorkerPage` inlined in the page. */
export function readDataBlock(fileName: string): string {
  const text = document.getElementById(fileName)?.textContent;
  if (!text) throw new Error(`${fileName} is not inlined in the page`);
  return text;
}

export function createScriptUrl(fileName: string): string {
  return URL.createObjectURL(new Blob([readDataBlock(fileName)], { type: "text/javascript" }));
}
