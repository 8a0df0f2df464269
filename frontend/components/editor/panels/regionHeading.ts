import type { Polygon } from "@roomrose/core/geometry/polygon";
import { describeRegion, getRegionName } from "@roomrose/core/plan/describeRegion";
import { describeSuggestions } from "@roomrose/core/plan/editor/descriptions";
import { hasOpenings } from "@roomrose/core/plan/editor/editorState";
import { isSameOutline } from "@roomrose/core/plan/editor/suggestions";
import { getRegion, isCentreOutside } from "@roomrose/core/plan/regions";
import type { LengthUnit } from "@roomrose/core/settings/settingsSchema";
import type { TracedOutline } from "@roomrose/core/tracing/types";
import type { ComponentProps } from "react";
import type { PanelHeading } from "../PanelHeading";
import type { Editor } from "../usePlanEditor";

type Heading = ComponentProps<typeof PanelHeading>;

export const CENTRE_OUTSIDE_WARNING =
  "The centre lies outside the outline. You can move it, or leave it where it is.";
const UNSURE_WARNING = "Roomrose isn't sure of it.";
const UNSURE_HINT = "Drag its corners, or tap Outline to retrace it.";
const ADJUST_HINT = "Drag a corner or wall to adjust it.";

function getUntracedHeading({ planTrace }: Editor): Heading {
  const hint = "Trace the walls to read each one. The sectors work without them.";
  if (planTrace.isFetching) return { title: "Finding the outline…", hint };
  if (planTrace.isError) return { title: "Couldn't trace this plan", hint };
  const wasNotFound = planTrace.data?.outline.polygon === null;
  return { title: wasNotFound ? "No outline found" : "No outline yet", hint };
}

/** What can be changed about an automatic outline, or null when `outline` is not one. */
function getTracedHint(
  outline: Polygon,
  { polygon, balconyOutlines }: TracedOutline,
): string | null {
  if (!balconyOutlines) return polygon && isSameOutline(outline, polygon) ? ADJUST_HINT : null;
  if (isSameOutline(outline, balconyOutlines.included))
    return "Tap Outline to leave out the balcony or terrace.";
  if (isSameOutline(outline, balconyOutlines.excluded))
    return "Tap Outline to include the balcony or terrace.";
  return null;
}

/** Says what the active region holds, and what the user should check next. */
export function getRegionHeading(editor: Editor, unit: LengthUnit): Heading {
  const { state, pendingSuggestions, planTrace } = editor;
  const { layout, roomId } = state;
  const region = getRegion(layout.plan, roomId);
  if (region.outline.length === 0) return getUntracedHeading(editor);

  const summary =
    pendingSuggestions.length > 0
      ? `${describeSuggestions(pendingSuggestions)} suggested.`
      : describeRegion(layout, roomId, unit);
  const heading = {
    title: getRegionName(layout.plan, roomId),
    hint: `${summary}\n${ADJUST_HINT}`,
    warning: isCentreOutside(region) ? CENTRE_OUTSIDE_WARNING : null,
  };
  const traced = planTrace.data?.outline;
  const tracedHint = traced && getTracedHint(region.outline, traced);
  if (!tracedHint || hasOpenings(state)) return heading;
  if (traced.isConfident) {
    return { ...heading, title: "Outline found", hint: `${summary}\n${tracedHint}` };
  }
  // Review and Add all refer to the suggestions, so the warning must not hide them.
  const firstLine = pendingSuggestions.length > 0 ? summary : UNSURE_WARNING;
  return { ...heading, title: "Check this outline", warning: `${firstLine}\n${UNSURE_HINT}` };
}
