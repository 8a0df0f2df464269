import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { App } from "./app/App";
import { phoneServices } from "./lib/phoneServices";

function ProductionApp(): ReactNode {
  return <App services={phoneServices} />;
}

registerRootComponent(ProductionApp);
