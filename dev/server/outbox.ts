import type { Mail, Mailer } from "@roomrose/backend/application/mailer";
import { extractCode } from "@roomrose/backend/testing/extractCode";
import type { OutboxEntry } from "./devApi";

const MAX_ENTRIES = 50;

/** Keeps sign-in codes for the dev panel instead of mailing them. */
export class Outbox implements Mailer {
  entries: OutboxEntry[] = [];

  constructor(private readonly printLine: (line: string) => void) {}

  async sendMail({ to, text }: Mail): Promise<void> {
    const code = extractCode(text);
    this.entries = [{ to, code }, ...this.entries].slice(0, MAX_ENTRIES);
    this.printLine(`Sign-in code for ${to}: ${code}`);
  }
}
