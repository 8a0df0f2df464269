import type { AccountStatus } from "@roomrose/core/sync/apiSchema";
import type { SpaceLibrary } from "../storage/spaceLibrary";
import type { SyncRunner } from "../sync/syncRunner";
import { accountRequests } from "./accountRequests";
import type { SendRequest } from "./httpClient";
import type { SessionManager } from "./sessionManager";

export interface PendingSignIn {
  readonly email: string;
  readonly challenge: string;
}

interface Dependencies {
  readonly sendRequest: SendRequest;
  readonly session: SessionManager;
  readonly library: SpaceLibrary;
  readonly sync: SyncRunner;
}

/** The user's account actions. Each keeps the session and the visible spaces in agreement. */
export class AccountManager {
  constructor(private readonly dependencies: Dependencies) {}

  /** `email` must be the output of `emailSchema`. */
  async requestCode(email: string): Promise<PendingSignIn> {
    const { challenge } = await this.dependencies.sendRequest(accountRequests.requestCode(email));
    return { email, challenge };
  }

  async signIn({ email, challenge }: PendingSignIn, code: string): Promise<void> {
    const { sendRequest, session, library } = this.dependencies;
    const tokens = await sendRequest(accountRequests.submitCode({ challenge, code }));
    await session.startSession(email, tokens);
    await library.selectOwner(email);
  }

  /** The account's spaces, with any unsent edits, stay hidden until it signs in again. */
  async signOut(): Promise<void> {
    const { session, library } = this.dependencies;
    await session.endSession();
    await library.selectOwner(null);
  }

  /** Deletes everything on the server. The spaces stay on this device, with all their files. */
  async deleteAccount(email: string): Promise<void> {
    const { session, library, sync } = this.dependencies;
    await sync.downloadEverything(email);
    await session.sendAs(email, accountRequests.deleteAccount());
    await library.releaseSpaces();
    await session.endSession();
  }

  getAccountStatus(email: string): Promise<AccountStatus> {
    return this.dependencies.session.sendAs(email, accountRequests.getAccountStatus());
  }
}
