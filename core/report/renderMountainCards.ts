import { MOUNTAINS } from "../compass/mountains";
import { ELEMENT_TYPE_NAMES } from "../plan/elements";
import { getSectorReading } from "../reading/sectorReading";
import { html, type Html } from "./html";
import { renderNumberBadge } from "./renderReadingTable";
import type { ReportEntry } from "./reportEntries";

function getAdvice({ element, reading }: ReportEntry): string[] {
  const { advice } = reading.details;
  return advice === null ? [] : [`${ELEMENT_TYPE_NAMES[element.type]}: ${advice}`];
}

function getNotes({ reading }: ReportEntry): string[] {
  const { division, notes, cornerAim } = reading.details;
  // The magnetic note discloses the declination, which must not leave the device.
  const shareableNotes = notes.filter(({ kind }) => kind !== "magnetic");
  return [
    cornerAim?.text,
    reading.boundaryNote,
    division && `${division.title}. ${division.text}`,
    ...shareableNotes.map(({ title, text }) => `${title}. ${text}`),
  ].filter((remark) => typeof remark === "string");
}

/** Each distinct remark, with the entries that it applies to. */
function groupByRemark(
  entries: readonly ReportEntry[],
  getRemarks: (entry: ReportEntry) => string[],
): [string, ReportEntry[]][] {
  const entriesByRemark = new Map<string, ReportEntry[]>();
  for (const entry of entries) {
    for (const remark of getRemarks(entry)) {
      entriesByRemark.set(remark, [...(entriesByRemark.get(remark) ?? []), entry]);
    }
  }
  return [...entriesByRemark];
}

/** Advice, then notes, beside their elements' numbers. Notes that apply to all share a paragraph. */
function renderRemarks(entries: readonly ReportEntry[]): Html {
  const notes = groupByRemark(entries, getNotes);
  const commonNotes = notes.filter(([, matches]) => matches.length === entries.length);
  const otherNotes = notes.filter(([, matches]) => matches.length < entries.length);
  const rows = [...groupByRemark(entries, getAdvice), ...otherNotes].map(
    ([remark, matches]) =>
      html`<p class="remark">
        <span class="numbers">${matches.map(renderNumberBadge)}</span>${remark}
      </p>`,
  );
  const commonText = commonNotes.map(([remark]) => remark).join(" ");
  return html`${rows}${commonText && html`<p class="remark common">${commonText}</p>`}`;
}

function renderPoints(title: "Favourable" | "Unfavourable", points: readonly string[]): Html {
  return html`<div class="${title.toLowerCase()}">
    <h4>${title}</h4>
    <ul>
      ${points.map((point) => html`<li>${point}</li>`)}
    </ul>
  </div>`;
}

function renderCard(mountainIndex: number, entries: readonly ReportEntry[]): Html {
  const { mountain, bearingText, details } = getSectorReading(mountainIndex);
  return html`<article class="card">
    <header>
      <span class="character">${mountain.character}</span>
      <div>
        <h3>${mountain.name} <small>${bearingText} · ${details.trigramText}</small></h3>
        <p>${details.summary}</p>
      </div>
    </header>
    <div class="columns">
      ${renderPoints("Favourable", details.favourable)}${renderPoints("Unfavourable", details.unfavourable)}
    </div>
    ${renderRemarks(entries)}
  </article>`;
}

/** One card for each mountain that an entry faces. With no entries, one for each of the 24. */
export function renderMountainCards(entries: readonly ReportEntry[]): Html[] {
  return MOUNTAINS.flatMap(({ index }) => {
    const facingEntries = entries.filter(({ element }) => element.mountainIndex === index);
    return facingEntries.length > 0 || entries.length === 0
      ? [renderCard(index, facingEntries)]
      : [];
  });
}
