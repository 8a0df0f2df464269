import type { Tone } from "../shared/feedback/tones";
import type { IconName } from "../shared/text/Icon";
import type { SyncStatus } from "./useSyncStatus";

interface StatusText {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
}

export const SYNC_STATUS_TEXT: Record<SyncStatus, StatusText> = {
  signedOut: {
    icon: "cellphone",
    tone: "neutral",
    title: "Not signed in",
    message: "Your spaces are on this device only.",
  },
  firstSync: {
    icon: "cloud-sync-outline",
    tone: "info",
    title: "Syncing your spaces",
    message: "Spaces from your other devices will appear in a moment.",
  },
  pending: {
    icon: "cloud-upload-outline",
    tone: "info",
    title: "Backing up",
    message: "Your latest changes are on their way.",
  },
  synced: {
    icon: "cloud-check-outline",
    tone: "success",
    title: "Everything is backed up",
    message: "Sign in on another device to find your spaces there.",
  },
  offline: {
    icon: "cloud-off-outline",
    tone: "neutral",
    title: "You're offline",
    message: "Changes are kept on this device and will sync when you reconnect.",
  },
  unreachable: {
    icon: "cloud-alert-outline",
    tone: "warning",
    title: "Can't reach your backup",
    message: "Changes are kept on this device, and Roomrose will keep trying.",
  },
  expired: {
    icon: "account-alert-outline",
    tone: "warning",
    title: "Sign in again to sync",
    message: "Your spaces are safe on this device.",
  },
  storageFull: {
    icon: "cloud-alert-outline",
    tone: "warning",
    title: "Your backup is full",
    message: "Delete a space you no longer need. Pending changes are kept on this device.",
  },
  updateRequired: {
    icon: "update",
    tone: "warning",
    title: "Update Roomrose",
    message: "A newer version saved some of your spaces. They will sync here once you update.",
  },
  awaitingFiles: {
    icon: "cellphone-link",
    tone: "warning",
    title: "Waiting for your other devices",
    message:
      "Your backup was restored without some files. Open Roomrose on each device to send them back.",
  },
  rejected: {
    icon: "cloud-alert-outline",
    tone: "warning",
    title: "A space couldn't be backed up",
    message: "It stays on this device, marked pending. Your other spaces still sync.",
  },
  deviceStorage: {
    icon: "database-alert-outline",
    tone: "warning",
    title: "Couldn't save synced changes",
    message: "This device's storage may be full. Free some, and Roomrose will try again.",
  },
};
