import { SyncRunner, type SyncDependencies } from "../sync/syncRunner";
import { AccountManager } from "./accountManager";
import { SessionManager, type SessionDependencies } from "./sessionManager";

export interface AccountRuntime {
  readonly session: SessionManager;
  readonly sync: SyncRunner;
  readonly account: AccountManager;
}

type Dependencies = SessionDependencies & Omit<SyncDependencies, "session">;

/** Also loads the spaces of the stored session into the library. It makes no request. */
export async function createAccountRuntime(dependencies: Dependencies): Promise<AccountRuntime> {
  const session = new SessionManager(dependencies);
  const sync = new SyncRunner({ ...dependencies, session });
  await dependencies.library.selectOwner(session.store.getState()?.email ?? null);
  return { session, sync, account: new AccountManager({ ...dependencies, session, sync }) };
}
