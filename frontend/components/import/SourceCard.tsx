import type { ReactNode } from "react";
import { useAsyncAction } from "../../hooks/interaction/useAsyncAction";
import { IconCard } from "../shared/controls/IconCard";
import type { IconName } from "../shared/text/Icon";

interface Props {
  icon: IconName;
  label: string;
  detail: string;
  onPress: () => Promise<void>;
}

/** Ignores a second press while its picker is open. */
export function SourceCard({ icon, label, detail, onPress }: Readonly<Props>): ReactNode {
  const { runAction } = useAsyncAction(onPress);
  return (
    <IconCard
      icon={icon}
      title={label}
      message={detail}
      accessibilityLabel={label}
      onPress={runAction}
    />
  );
}
