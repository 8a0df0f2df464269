import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useEntitlementRefresh } from "../../hooks/queries/billingQueries";
import { useSyncSchedule } from "../../hooks/runtime/useSyncSchedule";
import { useTheme } from "../../styles/theme";
import { AccountScreen } from "../screens/AccountScreen";
import { EditorScreen } from "../screens/EditorScreen";
import { ExportScreen } from "../screens/ExportScreen";
import { FurnitureScreen } from "../screens/FurnitureScreen";
import { GuideScreen } from "../screens/GuideScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { HouseholdScreen } from "../screens/HouseholdScreen";
import { ImportScreen } from "../screens/ImportScreen";
import { LiveScreen } from "../screens/LiveScreen";
import { PaywallScreen } from "../screens/PaywallScreen";
import { RecalibrateScreen } from "../screens/RecalibrateScreen";
import { ScanScreen } from "../screens/ScanScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { SignInScreen } from "../screens/SignInScreen";
import { ViewerScreen } from "../screens/ViewerScreen";
import type { RouteParams } from "./routes";

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactNode {
  const { isDark, colors } = useTheme();
  const animation = useReducedMotion() ? "fade" : "default";
  useEntitlementRefresh();
  useSyncSchedule();

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        primary: colors.action,
        background: colors.page,
        card: colors.surface,
      },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back by default, which would conflict with panning a plan.
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Recalibrate" component={RecalibrateScreen} />
        <Stack.Screen name="Live" component={LiveScreen} />
        <Stack.Screen name="Furniture" component={FurnitureScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Household" component={HouseholdScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
