import type { ComponentProps, ReactNode } from "react";
import { Banner } from "../shared/feedback/Banner";
import type { PurchaseProblem } from "./usePurchase";

const PROBLEM_BANNERS: Record<PurchaseProblem, ComponentProps<typeof Banner>> = {
  cancelled: { tone: "neutral", message: "Purchase cancelled. You have not been charged." },
  refused: {
    tone: "error",
    message: "The store declined the purchase. Check your payment method and try again.",
  },
  nothingToRestore: {
    tone: "neutral",
    message: "This store account has no active subscription to restore.",
  },
  unavailable: {
    tone: "warning",
    message: "Couldn't reach the store. Check your connection and try again.",
  },
};

export function PurchaseProblemBanner({
  problem,
}: Readonly<{ problem: PurchaseProblem }>): ReactNode {
  return <Banner {...PROBLEM_BANNERS[problem]} />;
}
