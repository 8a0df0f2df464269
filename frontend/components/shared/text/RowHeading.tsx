import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../../hooks/layout/useIsLargeText";
import { AppText } from "./AppText";

type Props = Pick<ComponentProps<typeof AppText>, "ref" | "variant" | "children">;

/** A heading that shares a row. It is truncated to one line, or to two at a large text size. */
export function RowHeading(props: Readonly<Props>): ReactNode {
  const lineCount = useIsLargeText() ? 2 : 1;
  return <AppText role="heading" numberOfLines={lineCount} style={styles.heading} {...props} />;
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
