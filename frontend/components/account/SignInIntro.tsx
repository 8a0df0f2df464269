import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import logo from "../../assets/splash-icon.png";
import { SPACING } from "../../styles/theme";
import { AppText } from "../shared/AppText";

/** In a shorter window the logo would push the field under the keyboard. */
const MIN_HEIGHT_FOR_LOGO = 740;

interface Props {
  title: string;
  children: ReactNode;
}

export function SignInIntro({ title, children }: Readonly<Props>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height >= MIN_HEIGHT_FOR_LOGO && (
        <Image source={logo} accessibilityLabel="" style={styles.logo} />
      )}
      <AppText role="heading" variant="display" isCentred>
        {title}
      </AppText>
      <AppText variant="lead" color="secondary" isCentred>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, marginBottom: SPACING.xs },
  logo: { alignSelf: "center", width: 120, height: 120 },
});
