import "@expo/metro-runtime";
import "./loadDevStores";
import { App } from "@roomrose/frontend/app/App";
import { CanvasInputContext } from "@roomrose/frontend/components/canvas/canvasInputContext";
import type { Services } from "@roomrose/frontend/lib/services";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { OutboxSection } from "./account/OutboxSection";
import { BillingSection } from "./billing/BillingSection";
import { applyTestFontScale } from "./browser/applyTestFontScale";
import { BrowserAccessibility } from "./browser/BrowserAccessibility";
import { SingleTabGuard } from "./browser/SingleTabGuard";
import { WheelZoom } from "./browser/WheelZoom";
import { createBrowserServices, createDevPhoneServices } from "./devServices";
import { DevPanel } from "./panel/DevPanel";
import { SimulatorSection } from "./simulator/SimulatorSection";
import { StorageSection } from "./storage/StorageSection";

declare global {
  /** Browser tests replace a method of one of these to make it fail or hang. */
  var devServices: Services;
}

const isBrowser = Platform.OS === "web";
const services = isBrowser ? createBrowserServices() : createDevPhoneServices();
globalThis.devServices = services;
if (isBrowser) applyTestFontScale();

function DevApp(): ReactNode {
  const app = (
    <App services={services}>
      <DevPanel>
        <OutboxSection />
        <BillingSection />
        {isBrowser && <SimulatorSection />}
        <StorageSection />
      </DevPanel>
    </App>
  );
  return isBrowser ? (
    <SingleTabGuard>
      <BrowserAccessibility>
        <CanvasInputContext value={{ CanvasInput: WheelZoom }}>{app}</CanvasInputContext>
      </BrowserAccessibility>
    </SingleTabGuard>
  ) : (
    app
  );
}

registerRootComponent(DevApp);
