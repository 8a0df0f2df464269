import { nameSchema } from "@roomrose/core/space/name";
import type { ReactNode } from "react";
import { InputDialog } from "./InputDialog";

interface Props {
  title: string;
  initialName: string;
  onSubmit: (name: string) => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

export function NameDialog({ initialName, ...dialogProps }: Readonly<Props>): ReactNode {
  return (
    <InputDialog
      field={{ label: "Name" }}
      schema={nameSchema}
      initialText={initialName}
      {...dialogProps}
    />
  );
}
