import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../../hooks/runtime/useRuntime";
import { WorkerQueueContext } from "../../hooks/runtime/useWorkerQueue";
import { WorkerQueue } from "../../lib/imageWorker/workerQueue";

/** Hosts the worker page for a screen. The page loads on first use and unloads with the screen. */
export function ImageWorkerProvider({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const { WorkerPage } = useServices().importer;
  const [queue] = useState(() => new WorkerQueue());
  const session = useStore(queue.sessionStore);

  useEffect(() => () => queue.stop(), [queue]);

  return (
    <WorkerQueueContext value={queue}>
      <View aria-hidden style={styles.host}>
        {session && (
          <WorkerPage
            key={session.id}
            onPort={session.setPort}
            onMessage={session.handleMessage}
            onCrash={session.handleCrash}
          />
        )}
      </View>
      {children}
    </WorkerQueueContext>
  );
}

const styles = StyleSheet.create({
  // Not `display: "none"`: iOS suspends a web view that is not in a window.
  host: {
    position: "absolute",
    width: 1,
    height: 1,
    opacity: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
