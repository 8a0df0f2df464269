import type { LengthUnit } from "../../settings/settingsSchema";
import { formatLength } from "../../units/length";
import { createLengthField } from "../../units/lengthField";
import type { NumberFieldSchema } from "../../units/textInput";
import { MAX_ITEM_SIZE_M, MIN_ITEM_SIZE_M } from "./itemEdits";

/** A typed width or depth of a piece. Yields metres. */
export function createSizeField(unit: LengthUnit): NumberFieldSchema {
  return createLengthField(unit).refine(
    (size) => size >= MIN_ITEM_SIZE_M && size <= MAX_ITEM_SIZE_M,
    `Enter a size from ${formatLength(MIN_ITEM_SIZE_M, unit)} to ${formatLength(MAX_ITEM_SIZE_M, unit)}.`,
  );
}
