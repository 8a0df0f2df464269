import { createDrawerNavigator, type DrawerScreenProps } from "@react-navigation/drawer";
import { useState, type ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { DrawerContent } from "../../components/account/DrawerContent";
import { StaticDrawer } from "../../components/account/StaticDrawer";
import { SpaceList } from "../../components/spaces/SpaceList";
import { useTheme } from "../../styles/theme";

type DrawerParams = { Spaces: undefined };

const Drawer = createDrawerNavigator<DrawerParams>();

function SpacesScreen({ navigation }: Readonly<DrawerScreenProps<DrawerParams>>): ReactNode {
  return <SpaceList onOpenMenu={() => navigation.openDrawer()} />;
}

/** React Navigation's drawer always slides, and has no option to turn that off. */
export function HomeScreen(): ReactNode {
  return useReducedMotion() ? <HomeWithStaticDrawer /> : <HomeWithSlidingDrawer />;
}

function HomeWithStaticDrawer(): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <SpaceList onOpenMenu={() => setIsMenuOpen(true)} />
      {isMenuOpen && <StaticDrawer onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

function HomeWithSlidingDrawer(): ReactNode {
  const { colors } = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => <DrawerContent onClose={() => navigation.closeDrawer()} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        // An edge swipe is Android's back gesture, so only the menu button opens the drawer.
        swipeEdgeWidth: 0,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: "Close menu",
        drawerStyle: { overflow: "hidden", backgroundColor: colors.surface },
      }}
    >
      <Drawer.Screen name="Spaces" component={SpacesScreen} />
    </Drawer.Navigator>
  );
}
