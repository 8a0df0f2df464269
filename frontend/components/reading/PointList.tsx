import { capitalizeText } from "@roomrose/core/reading/wording";
import type { ComponentProps, ReactNode } from "react";
import { Section } from "../shared/Section";
import { IconLine } from "./IconLine";
import { TONE_ICONS } from "./toneStyles";

interface Props extends Pick<ComponentProps<typeof Section>, "variant"> {
  tone: "favourable" | "unfavourable";
  points: readonly string[];
}

export function PointList({ tone, points, variant }: Readonly<Props>): ReactNode {
  return (
    <Section title={capitalizeText(tone)} titleColor={tone} variant={variant}>
      {points.map((point, index) => (
        <IconLine key={index} {...TONE_ICONS[tone]} text={point} />
      ))}
    </Section>
  );
}
