import type { ReactNode } from "react";
import { SpaceList } from "../../components/spaces/SpaceList";
import type { ScreenProps } from "../navigation/routes";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactNode {
  return <SpaceList onOpenMenu={() => navigation.navigate("Account")} />;
}
