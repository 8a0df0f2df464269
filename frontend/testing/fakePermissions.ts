import type { PermissionStatuses } from "../hooks/queries/compassQueries";
import type { PermissionName } from "../lib/compass/permissions";

/** Each request resolves to its entry in `answers`, or else to "granted". */
export function createFakePermissions(
  initialStatuses: PermissionStatuses,
  answers: Partial<PermissionStatuses> = {},
) {
  const statuses = { ...initialStatuses };
  const listeners = new Set<() => void>();
  return {
    getStatus: jest.fn(async (name: PermissionName) => statuses[name]),
    request: jest.fn(async (name: PermissionName) => (statuses[name] = answers[name] ?? "granted")),
    openSettings: jest.fn(async () => {}),
    watchChanges(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changeInSettings(changes: Partial<PermissionStatuses>) {
      Object.assign(statuses, changes);
      listeners.forEach((listener) => listener());
    },
  };
}
