import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { Button } from "../shared/controls/Button";
import { Section } from "../shared/lists/Section";
import { IconLine } from "../shared/text/IconLine";

interface Props {
  benefits: readonly string[];
}

export function UnlockCard({ benefits }: Readonly<Props>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  // In a short window the list would push the button out of view.
  const isButtonFirst = useIsShortWindow();
  const button = (
    <Button
      label="Unlock full reading"
      onPress={() => navigation.navigate("Paywall", { feature: "fullReading" })}
    />
  );
  return (
    <Section title={isButtonFirst ? undefined : "In the full reading"}>
      {isButtonFirst && button}
      {benefits.map((benefit) => (
        <IconLine key={benefit} icon="lock-outline" color="secondary" text={benefit} />
      ))}
      {!isButtonFirst && button}
    </Section>
  );
}
