import { screen } from "@testing-library/react-native";

/** The first rendered host component named `name`, for views that have no role or text. */
export function getNativeView(name: string) {
  const [view] = screen.container.queryAll(({ type }) => type === name);
  if (!view) throw new Error(`no ${name} is rendered`);
  return view;
}
