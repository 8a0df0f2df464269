import { useDrawerStatus } from "@react-navigation/drawer";
import { useState, type ReactNode } from "react";
import { useDelayedFlag } from "../../hooks/interaction/useDelayedFlag";
import { DrawerMenu } from "./DrawerMenu";

const CLOSE_ANIMATION_MS = 400;

/** Mounts the menu only while it is visible, so that keyboard focus cannot reach it off screen. */
export function DrawerContent({ onClose }: Readonly<{ onClose: () => void }>): ReactNode {
  const isOpen = useDrawerStatus() === "open";
  const hasClosed = useDelayedFlag(!isOpen, CLOSE_ANIMATION_MS);
  const [hasOpened, setHasOpened] = useState(false);
  if (isOpen && !hasOpened) setHasOpened(true);
  return hasOpened && !hasClosed ? <DrawerMenu onClose={onClose} /> : null;
}
