import { formatMountain } from "../reading/wording";
import { html, type Html } from "./html";
import type { ReportEntry } from "./reportEntries";

export function renderNumberBadge({ number, element }: ReportEntry): Html {
  return html`<span class="number ${element.type}">${number}</span>`;
}

function renderRow(entry: ReportEntry): Html {
  const {
    name,
    bearingText,
    mountain,
    boundaryNote,
    details: { division, location },
  } = entry.reading;
  return html`<tr>
    <td>
      ${renderNumberBadge(entry)}
      <b>${name}</b> ${entry.element.isMainDoor ? html`<small>main door</small>` : null}
    </td>
    <td>${bearingText}</td>
    <td>
      <b>${formatMountain(mountain)}</b>
      <small>${mountain.code}${boundaryNote && " · near boundary"}</small>
    </td>
    <td>${mountain.trigramGroup}</td>
    <td>
      ${division && html`${division.index} · ${division.characters} <small>${division.isUsable ? "usable" : null}</small>`}
    </td>
    <td>
      ${location && html`${formatMountain(location.mountain)} <small>${location.mountain.code}</small>`}
    </td>
  </tr>`;
}

export function renderReadingTable(entries: readonly ReportEntry[]): Html {
  return html`<table>
    <thead>
      <tr>
        <th>Element</th>
        <th>Faces</th>
        <th>Mountain</th>
        <th>Trigram</th>
        <th>Fine division</th>
        <th>Lies in</th>
      </tr>
    </thead>
    <tbody>
      ${entries.map(renderRow)}
    </tbody>
  </table>`;
}
