import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Section } from "../shared/lists/Section";
import { AppText } from "../shared/text/AppText";

export function AboutSection(): ReactNode {
  return (
    <Section variant="card" title={`Roomrose ${Constants.expoConfig?.version ?? ""}`}>
      <AppText variant="caption" color="secondary">
        Your location is used only to work out true north, and is never uploaded.
      </AppText>
      {/* ARCore's terms require this notice. */}
      {Platform.OS === "android" && (
        <AppText variant="caption" color="secondary">
          Scanning uses Google Play Services for AR (ARCore), which Google provides under its Terms
          of Service and Privacy Policy.
        </AppText>
      )}
    </Section>
  );
}
