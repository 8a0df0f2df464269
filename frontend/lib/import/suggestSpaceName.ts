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
/** The extension, and the counter that a second download gets. */
const FILE_SUFFIX_PATTERN = /( ?\(\d+\))?\.[a-z]{3,4}$/i;

export function suggestSpaceName(fileName: string): string {
  const name = fileName
    .replace(FILE_SUFFIX_PATTERN, "")
    .replace(/[\s_-]+/g, " ")
    .trim();
  if (name === "" || GENERATED_NAME_PATTERN.test(name)) return DEFAULT_NAME;
  return [...capitalizeText(name)].slice(0, MAX_NAME_LENGTH).join("");
}
