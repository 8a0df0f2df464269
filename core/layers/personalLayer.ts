import { getLuoShuTrigram, getMountainTrigram, TRIGRAMS, type Trigram } from "../compass/trigrams";
import { capitalizeText } from "../text/format";
import { getKuaGroup, getMansion } from "./charts/eightMansions";
import { CENTRE_PALACE } from "./charts/luoShu";
import type { HouseholdMember } from "./household/householdSchema";
import type { Layer, LayerEntry, LayerQuery, LayerSquare } from "./layerTypes";

const CONVENTIONS =
  "Follows the Eight Mansions school. The birth year turns at Li Chun, about 4 February, " +
  "where some use the lunar new year. Kua 5 counts as 2 for a man and 8 for a woman.";

function getEntry(kua: number, trigram: Trigram, titlePrefix = ""): LayerEntry {
  const { name, meaning, score, advice } = getMansion(kua, trigram);
  return {
    tone: score > 0 ? "favourable" : "unfavourable",
    title: `${capitalizeText(titlePrefix + trigram.directionName)}: ${meaning} (${name})`,
    text: advice,
  };
}

function getQueryEntries(kua: number, query: LayerQuery): LayerEntry[] {
  const facing = query.facing && getMountainTrigram(query.facing.index);
  const location = query.location && getMountainTrigram(query.location.index);
  if (facing && facing === location) return [getEntry(kua, facing, "faces and lies in the ")];
  return [
    facing && getEntry(kua, facing, "faces "),
    location && getEntry(kua, location, "lies in the "),
  ].filter((entry) => entry !== null);
}

function getSquares(kua: number): LayerSquare[] {
  const directionSquares = TRIGRAMS.map((trigram) => {
    const { name, meaning } = getMansion(kua, trigram);
    return { palace: trigram, rows: [meaning, name], entry: getEntry(kua, trigram) };
  });
  const centreEntry: LayerEntry = {
    tone: "neutral",
    title: `Centre: Kua ${kua}`,
    text: `Everyone in the ${getKuaGroup(kua)} group has the same four favourable directions, each in their own order.`,
  };
  return [...directionSquares, { palace: CENTRE_PALACE, rows: [`Kua ${kua}`], entry: centreEntry }];
}

function getHighlights(kua: number): LayerEntry[] {
  const codes = [...TRIGRAMS]
    .sort((a, b) => getMansion(kua, b).score - getMansion(kua, a).score)
    .map(({ code }) => code);
  return [
    {
      tone: "favourable",
      title: `Favourable: ${codes.slice(0, 4).join(", ")}`,
      text: "Best first. Face one of these at a desk, and point the head of the bed to one.",
    },
    {
      tone: "unfavourable",
      title: `Unfavourable: ${codes.slice(4).join(", ")}`,
      text: "Mildest first. A wall behind you and a view of the door count for more than these.",
    },
  ];
}

/** Such as "Kua 9 · Li trigram · East group". */
function describeKua(kua: number): string {
  const group = capitalizeText(getKuaGroup(kua));
  return `Kua ${kua} · ${getLuoShuTrigram(kua).name} trigram · ${group} group`;
}

/** Takes only the name and the Kua number, so birth details cannot reach an export. */
export function createPersonalLayer({ name, kua }: Pick<HouseholdMember, "name" | "kua">): Layer {
  return {
    kind: "personal",
    title: `For ${name}`,
    subtitle: describeKua(kua),
    highlights: getHighlights(kua),
    squares: getSquares(kua),
    legend: "Each direction is named by what it means for this person.",
    markers: [],
    conventions: CONVENTIONS,
    getEntries: (query) => getQueryEntries(kua, query),
  };
}
