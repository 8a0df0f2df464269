import { Image } from "expo-image";
import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { StyleSheet } from "react-native";
import logo from "../../assets/splash-icon.png";
import { Button } from "../../components/shared/controls/Button";
import { StatusView } from "../../components/shared/feedback/StatusView";
import { Page } from "../../components/shared/pages/Page";
import { AppText } from "../../components/shared/text/AppText";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { SPACING } from "../../styles/theme";

export function ErrorScreen({ resetErrorBoundary }: Readonly<FallbackProps>): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <Page>
      <StatusView
        illustration={
          !isShortWindow && <Image source={logo} accessibilityLabel="" style={styles.logo} />
        }
        title="Something went wrong"
        message="Your saved spaces are still on this device. Start again to return to them."
      >
        <Button label="Start again" icon="refresh" onPress={() => resetErrorBoundary()} />
        <AppText variant="caption" color="secondary" isCentred>
          If it happens again, check that this device has free storage and that Roomrose is up to
          date.
        </AppText>
      </StatusView>
    </Page>
  );
}

const styles = StyleSheet.create({ logo: { width: 132, height: 132, marginBottom: SPACING.md } });
