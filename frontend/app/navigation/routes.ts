import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { PaidFeature } from "@roomrose/core/space/tiers";
import type { GuideTopicId } from "../../components/guide/guideTopics";

interface SpaceParams {
  spaceId: string;
}

interface RegionParams extends SpaceParams {
  /** The room that the ring is centred on, or null for the whole plan. */
  roomId: string | null;
}

/** The screen that replaces the Paywall after a purchase. */
export type PaidDestination =
  { name: "Import" | "Scan"; params?: undefined } | { name: "Export"; params: RegionParams };

export type RouteParams = {
  Home: undefined;
  Import: undefined;
  Scan: { rescanSpaceId: string } | undefined;
  Viewer: SpaceParams;
  Editor: SpaceParams;
  Recalibrate: SpaceParams;
  Live: SpaceParams;
  /** `itemId` is the piece to select. */
  Furniture: RegionParams & { itemId?: string };
  Export: RegionParams;
  Settings: undefined;
  /** With no `destination`, a purchase returns to the previous screen. */
  Paywall: { feature: PaidFeature; destination?: PaidDestination } | undefined;
  SignIn: undefined;
  Account: undefined;
  Household: undefined;
  Guide: { topic: GuideTopicId } | undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = Readonly<
  NativeStackScreenProps<RouteParams, Name>
>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
