import { useEffect, useState, type ReactNode } from "react";

/** A reload also waits briefly for the lock, and should not flash the message. */
const MESSAGE_DELAY_MS = 1000;

/** expo-sqlite opens its file exclusively, so a second tab waits until the first one closes. */
export function SingleTabGuard({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const [status, setStatus] = useState<"requesting" | "blocked" | "granted">("requesting");

  useEffect(() => {
    if (!window.isSecureContext) return undefined;
    const timer = setTimeout(() => setStatus("blocked"), MESSAGE_DELAY_MS);
    let releaseLock: (() => void) | undefined;
    void navigator.locks.request("roomrose-database", () => {
      clearTimeout(timer);
      setStatus("granted");
      return new Promise<void>((resolve) => {
        releaseLock = resolve;
      });
    });
    return () => releaseLock?.();
  }, []);

  if (!window.isSecureContext) {
    return (
      <Message>
        Open this preview on localhost: browsers allow its storage only there or over HTTPS.
      </Message>
    );
  }
  if (status === "blocked") {
    return <Message>Roomrose is open in another tab. Close that tab to continue here.</Message>;
  }
  return status === "granted" ? children : null;
}

function Message({ children }: Readonly<{ children: string }>): ReactNode {
  return (
    <p style={{ margin: "auto", padding: 24, font: "18px system-ui", textAlign: "center" }}>
      {children}
    </p>
  );
}
