import type { ReactNode } from "react";
import { Banner } from "./Banner";

export function SaveFailedBanner(): ReactNode {
  return (
    <Banner
      tone="error"
      title="Couldn't save"
      message="Your work is still here. Check that this device has free storage, then try again."
    />
  );
}
