import { tokenPairSchema, type TokenPair } from "@roomrose/core/sync/authSchema";
import { Mutex } from "async-mutex";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import type { PersistedValue } from "../storage/persistedValue";
import { accountRequests } from "./accountRequests";
import { hasErrorCode, type HttpRequest, type SendRequest } from "./httpClient";
import type { SecretStore } from "./secretStore";

const CREDENTIALS_KEY = "credentials";

const credentialsSchema = tokenPairSchema.extend({ email: z.string() });

/** Null when signed out. An expired session keeps its spaces visible, but cannot sync. */
export const sessionSchema = z.object({ email: z.string(), isExpired: z.boolean() }).nullable();

export type Session = z.infer<typeof sessionSchema>;
type Credentials = z.infer<typeof credentialsSchema>;

/** The account that a request was made for has signed out, or must sign in again. */
export class SessionEndedError extends Error {}

export interface SessionDependencies {
  readonly sendRequest: SendRequest;
  readonly secrets: SecretStore;
  readonly storedSession: PersistedValue<Session>;
}

/** Holds the tokens, and authorizes requests with them. */
export class SessionManager {
  readonly store: StoreApi<Session>;
  /** Undefined until the secret store has been read. */
  private credentials: Credentials | null | undefined;
  private readonly credentialsMutex = new Mutex();
  private readonly refreshMutex = new Mutex();

  constructor(private readonly dependencies: SessionDependencies) {
    this.store = dependencies.storedSession.store;
  }

  /** Null when signed out or expired. */
  getActiveEmail(): string | null {
    const session = this.store.getState();
    return session && !session.isExpired ? session.email : null;
  }

  startSession(email: string, tokens: TokenPair): Promise<void> {
    return this.credentialsMutex.runExclusive(async () => {
      await this.saveCredentials({ ...tokens, email });
      await this.dependencies.storedSession.saveValue({ email, isExpired: false });
    });
  }

  endSession(): Promise<void> {
    const { sendRequest, secrets, storedSession } = this.dependencies;
    return this.credentialsMutex.runExclusive(async () => {
      const credentials = await this.loadCredentials().catch(() => null);
      await storedSession.saveValue(null);
      await secrets.deleteItemAsync(CREDENTIALS_KEY);
      this.credentials = null;
      if (!credentials) return;
      // Signing out must work offline. If this fails, the only copy of the tokens is already gone.
      sendRequest(accountRequests.endSession(), credentials.accessToken).catch(() => undefined);
    });
  }

  /** Sends `request` as `email` and never as another account. A 401 gets one refresh. */
  async sendAs<Result>(email: string, request: HttpRequest<Result>): Promise<Result> {
    const { sendRequest } = this.dependencies;
    const credentials = await this.requireCredentials(email);
    try {
      return await sendRequest(request, credentials.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, "unauthorized")) throw error;
      await this.refreshMutex.runExclusive(() => this.refreshCredentials(credentials));
      return sendRequest(request, (await this.requireCredentials(email)).accessToken);
    }
  }

  private requireCredentials(email: string): Promise<Credentials> {
    return this.credentialsMutex.runExclusive(async () => {
      if (this.getActiveEmail() === email) {
        const credentials = await this.loadCredentials();
        if (credentials?.email === email) return credentials;
        await this.dependencies.storedSession.saveValue({ email, isExpired: true });
      }
      throw new SessionEndedError("The request's account has no active session");
    });
  }

  private async refreshCredentials(rejected: Credentials): Promise<void> {
    if (this.credentials !== rejected) return;
    const tokens = await this.dependencies
      .sendRequest(accountRequests.refreshTokens(rejected.refreshToken))
      .catch((error: unknown) => {
        if (hasErrorCode(error, "unauthorized")) return null;
        throw error;
      });
    await this.credentialsMutex.runExclusive(async () => {
      // The user may have signed out or in during the request.
      if (this.credentials !== rejected) return;
      if (tokens) await this.saveCredentials({ ...tokens, email: rejected.email });
      else this.credentials = null;
    });
  }

  private async loadCredentials(): Promise<Credentials | null> {
    if (this.credentials === undefined) {
      const json = await this.dependencies.secrets.getItemAsync(CREDENTIALS_KEY);
      this.credentials = json === null ? null : credentialsSchema.parse(JSON.parse(json));
    }
    return this.credentials;
  }

  /** The first use of new tokens revokes the old ones, so they are stored before they are used. */
  private async saveCredentials(credentials: Credentials): Promise<void> {
    await this.dependencies.secrets.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials));
    this.credentials = credentials;
  }
}
