import type { SecretStore } from "./account/secretStore";
import type { Billing } from "./billing/billing";
import type { Compass } from "./compass/compass";
import type { Permissions } from "./compass/permissions";
import type { Exporter } from "./export/exporter";
import type { ImportServices } from "./import/importServices";
import type { Scanner } from "./scanner/scanner";
import type { SqlConnection } from "./storage/database";
import type { FileStore } from "./storage/fileStore";

/** Everything that depends on the device. An entry point builds these and passes them to `App`. */
export interface Services {
  readonly openDatabase: () => Promise<SqlConnection>;
  readonly files: FileStore;
  readonly secrets: SecretStore;
  /** The address of the sync server. Null when the build has none. */
  readonly apiUrl: string | null;
  /** Null when the build has no store. */
  readonly billing: Billing | null;
  readonly exporter: Exporter;
  readonly importer: ImportServices;
  readonly scanner: Scanner;
  readonly compass: Compass;
  readonly permissions: Permissions;
}
