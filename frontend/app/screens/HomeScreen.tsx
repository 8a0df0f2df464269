import { createDrawerNavigator, type DrawerScreenProps } from "@react-navigation/drawer";
import type { ReactNode } from "react";
import { DrawerContent } from "../../components/account/DrawerContent";
import { SpaceList } from "../../components/spaces/SpaceList";
import { useTheme } from "../../styles/theme";

type DrawerParams = { Spaces: undefined };

const Drawer = createDrawerNavigator<DrawerParams>();

function SpacesScreen({ navigation }: Readonly<DrawerScreenProps<DrawerParams>>): ReactNode {
  return <SpaceList onOpenMenu={() => navigation.openDrawer()} />;
}

export function HomeScreen(): ReactNode {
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
