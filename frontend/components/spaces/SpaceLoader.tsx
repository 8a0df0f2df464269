import { useNavigation } from "@react-navigation/native";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { UnreadableDocumentError } from "@roomrose/core/space/parseDocument";
import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import type { AppNavigation } from "../../app/navigation/routes";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { Button } from "../shared/controls/Button";
import { LoadingView } from "../shared/feedback/LoadingView";
import { StatusView } from "../shared/feedback/StatusView";
import { Page } from "../shared/pages/Page";
import { ScreenHeader } from "../shared/pages/ScreenHeader";

const PROBLEMS = {
  missing: {
    icon: "delete-outline",
    title: "This space is gone",
    message: "It has been deleted, here or on another of your devices.",
  },
  newerFormat: {
    icon: "update",
    title: "Update to open this space",
    message: "A newer version of Roomrose saved it. It is kept unchanged until you update.",
  },
  corrupt: {
    icon: "file-alert-outline",
    title: "Couldn't read this space",
    message:
      "Its saved data is damaged. Roomrose has kept it as it is, and your other spaces are not affected.",
  },
  storage: {
    icon: "database-alert-outline",
    title: "Couldn't open this space",
    message: "This device's storage didn't answer. Nothing has been changed.",
  },
} as const;

type Problem = keyof typeof PROBLEMS;

interface Props {
  spaceId: string;
  children: (document: SpaceDocument) => ReactNode;
}

/** Renders `children` with the space's current document, or a full-screen loading or error state. */
export function SpaceLoader({ spaceId, children }: Readonly<Props>): ReactNode {
  const { library } = useRuntime();
  const document = useStore(library.store, ({ documents }) => documents[spaceId]);
  const [failure, setFailure] = useState<Problem | null>(null);

  useEffect(() => {
    if (failure !== null) return;
    library.openSpace(spaceId).catch((error: unknown) => {
      console.warn(`Failed to open space ${spaceId}`, error);
      setFailure(error instanceof UnreadableDocumentError ? error.reason : "storage");
    });
  }, [library, spaceId, failure]);

  if (document) return children(document);
  const problem = document === null ? "missing" : failure;
  if (problem)
    return <ProblemPage spaceId={spaceId} problem={problem} onRetry={() => setFailure(null)} />;
  return (
    <Page>
      <LoadingView label="Opening space" />
    </Page>
  );
}

interface ProblemProps {
  spaceId: string;
  problem: Problem;
  onRetry: () => void;
}

function ProblemPage({ spaceId, problem, onRetry }: Readonly<ProblemProps>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const name = useStore(
    useRuntime().library.store,
    ({ summaries }) => summaries.find(({ id }) => id === spaceId)?.name,
  );
  const canRetry = problem === "storage";
  const openSpaceList = (): void => navigation.popToTop();
  return (
    <Page header={<ScreenHeader title={name ?? "Deleted space"} onBack={openSpaceList} />}>
      <StatusView {...PROBLEMS[problem]}>
        {canRetry && <Button label="Try again" icon="refresh" onPress={onRetry} />}
        <Button
          label="Back to your spaces"
          variant={canRetry ? "secondary" : "primary"}
          onPress={openSpaceList}
        />
      </StatusView>
    </Page>
  );
}
