import { formatBearing, MOUNTAIN_SPAN_DEG } from "@roomrose/core/compass/bearing";
import { MOUNTAINS, type Mountain } from "@roomrose/core/compass/mountains";
import { getItemName } from "@roomrose/core/furniture/catalogue";
import { getItemDirection } from "@roomrose/core/furniture/itemReading";
import { getRegionItems } from "@roomrose/core/furniture/itemRegion";
import { getRegionName } from "@roomrose/core/plan/describeRegion";
import { getElementName } from "@roomrose/core/plan/elements";
import { getRegionIds } from "@roomrose/core/plan/regions";
import { isReadingBlocked } from "@roomrose/core/reading/directionReading";
import type { PlanSelection } from "@roomrose/core/reading/planSelection";
import { getElementsInReadingOrder } from "@roomrose/core/reading/subjects";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useIsLargeText } from "../../hooks/layout/useIsLargeText";
import { createThemedStyles, SIZES, SPACING } from "../../styles/theme";
import { FONT_FAMILIES } from "../../styles/typography";
import { KIND_ICONS } from "../furniture/kindIcons";
import { Button } from "../shared/controls/Button";
import { Touchable } from "../shared/controls/Touchable";
import { AppText } from "../shared/text/AppText";
import { Icon, type IconName } from "../shared/text/Icon";
import { ELEMENT_ICONS } from "./elementIcons";

const PAGE_SIZE = 30;

interface Entry {
  readonly selection: PlanSelection;
  readonly icon: IconName;
  readonly name: string;
  readonly bearingDeg: number;
  readonly mountain: Mountain;
}

const SECTOR_ENTRIES = MOUNTAINS.map((mountain): Entry => ({
  selection: { kind: "sector", mountainIndex: mountain.index },
  icon: "circle-slice-1",
  name: `Sector ${mountain.code}`,
  bearingDeg: mountain.index * MOUNTAIN_SPAN_DEG,
  mountain,
}));

/** The whole plan lists its rooms' elements too. A plan with no elements lists the sectors. */
function getElementEntries(document: SpaceDocument, roomId: string | null): Entry[] {
  const { plan, elements } = document;
  if (elements.length === 0) return SECTOR_ENTRIES;
  return getRegionIds(plan, roomId).flatMap((regionId) =>
    getElementsInReadingOrder(document, regionId).map((element): Entry => {
      const name = getElementName(element, elements);
      return {
        selection: { kind: "element", elementId: element.id },
        icon: ELEMENT_ICONS[element.type],
        name: regionId === roomId ? name : `${getRegionName(plan, regionId)} · ${name}`,
        bearingDeg: element.facingBearingDeg,
        mountain: MOUNTAINS[element.mountainIndex],
      };
    }),
  );
}

function getItemEntries(document: SpaceDocument, roomId: string | null): Entry[] {
  return getRegionItems(document, roomId).map((item) => {
    const { bearingDeg, mountainIndex } = getItemDirection(item, document.compassMark);
    return {
      selection: { kind: "item", itemId: item.id },
      icon: KIND_ICONS[item.kind],
      name: getItemName(item, document.furniture),
      bearingDeg,
      mountain: MOUNTAINS[mountainIndex],
    };
  });
}

interface Props {
  document: SpaceDocument;
  roomId: string | null;
  onSelect: (selection: PlanSelection) => void;
}

export function ElementList({ document, roomId, onSelect }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = [...getElementEntries(document, roomId), ...getItemEntries(document, roomId)];
  const hasBearings = !isReadingBlocked(document.compassMark);
  return (
    <View>
      {entries
        .slice(0, visibleCount)
        .map(({ selection, icon, name, bearingDeg, mountain }, index) => (
          <Touchable key={index} onPress={() => onSelect(selection)} style={styles.row}>
            <Icon name={icon} size={20} color="secondary" />
            <View style={[styles.text, !isLargeText && styles.inlineText]}>
              <AppText variant="label" style={styles.name}>
                {name}
              </AppText>
              {hasBearings && (
                <AppText
                  color="secondary"
                  style={styles.bearing}
                >{`${formatBearing(bearingDeg)} · ${mountain.name}`}</AppText>
              )}
            </View>
            {hasBearings && (
              <AppText aria-hidden color="action" style={styles.character}>
                {mountain.character}
              </AppText>
            )}
          </Touchable>
        ))}
      {entries.length > visibleCount && (
        <Button
          label={`Show all ${entries.length}`}
          variant="text"
          onPress={() => setVisibleCount(entries.length)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
  inlineText: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
  name: { flexShrink: 1 },
  bearing: { fontVariant: ["tabular-nums"] },
  character: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 28 },
}));
