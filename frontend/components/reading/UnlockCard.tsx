import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { Button } from "../shared/Button";
import { IconLine } from "../shared/IconLine";
import { Section } from "../shared/Section";

interface Props {
  benefits: readonly string[];
}

export function UnlockCard({ benefits }: Readonly<Props>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  return (
    <Section title="In the full reading">
      {benefits.map((benefit) => (
        <IconLine key={benefit} icon="lock-outline" color="secondary" text={benefit} />
      ))}
      <Button
        label="Unlock full reading"
        onPress={() => navigation.navigate("Paywall", { feature: "fullReading" })}
      />
    </Section>
  );
}
