import { MAX_NAME_LENGTH } from "@roomrose/core/space/name";
import { capitalizeText } from "@roomrose/core/text/format";

const DEFAULT_NAME = "Floor plan";

/** Names that cameras, scanners and pickers generate, such as IMG_0412, 1000004821 or a UUID. */
const GENERATED_NAME_PATTERN =
  /^(img|image|dsc|pxl|photo|scan|screenshot)( ?\d|$)|^[\da-f ]{10,}$/i;

export function suggestSpaceName(fileName: string): string {
  const name = fileName
    .replace(/\.[a-z]{3,4}$/i, "")
    .replace(/[\s_-]+/g, " ")
    .trim();
  if (name === "" || GENERATED_NAME_PATTERN.test(name)) return DEFAULT_NAME;
  return [...capitalizeText(name)].slice(0, MAX_NAME_LENGTH).join("");
}
