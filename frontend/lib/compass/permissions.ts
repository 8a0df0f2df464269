export type PermissionName = "camera" | "location";

/** After `denied` the system will show its prompt again. After `blocked` only Settings can grant. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Location is requested at the "while using the app" level. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Calls `listener` when a status may have changed outside the app. Returns the unsubscribe. */
  watchChanges(listener: () => void): () => void;
}
