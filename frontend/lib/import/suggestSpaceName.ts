import { MAX_NAME_LENGTH } from "@roomrose/core/space/name";
import { capitalizeText } from "@roomrose/core/text/format";

const DEFAULT_NAME = "Floor plan";

/** What cameras, scanners and chat apps put before a date or a serial number. */
const GENERATED_PREFIXES = [
  ...["img", "image", "dsc[fn]?", "pxl", "photo", "download", "untitled", "document"],
  ...["scan", "adobe scan", "camscanner", "scanned document"],
  ...["screen ?shot", "截屏", "屏幕截图", "螢幕截圖", "截圖"],
  ...["whatsapp image", "signal", "wechatimg", "mmexport", "微信图片"],
];
/** Such as IMG_0412, 1000004821 or a UUID. */
const GENERATED_NAME_PATTERN = new RegExp(
  `^(${GENERATED_PREFIXES.join("|")})( ?\\d|$)|^[\\da-f ]{10,}$`,
  "i",
);
/** The extension, that of the file it was exported from, and the counter of a second download. */
const FILE_SUFFIX_PATTERN = /(\.(pdf|jpe?g|png|dwg|dxf))?( ?\(\d+\))?\.[a-z]{3,4}$/i;

/** A download can keep the percent-encoding of its address. */
function decodeFileName(fileName: string): string {
  try {
    return decodeURIComponent(fileName);
  } catch {
    return fileName;
  }
}

export function suggestSpaceName(fileName: string): string {
  const name = decodeFileName(fileName)
    .replace(FILE_SUFFIX_PATTERN, "")
    .replace(/[\s_-]+/g, " ")
    .trim();
  if (name === "" || GENERATED_NAME_PATTERN.test(name)) return DEFAULT_NAME;
  return [...capitalizeText(name)].slice(0, MAX_NAME_LENGTH).join("");
}
