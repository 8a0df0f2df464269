import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export interface SmtpInbox {
  /** The variables that point the production entry at this inbox. */
  readonly environment: { SMTP_URL: string; MAIL_FROM: string };
  /** The source of the last message for `recipient`, or "". */
  getLatestMessage(recipient: string): string;
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const latestMessages = new Map<string, string>();
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        for (const { address } of envelope.rcptTo) latestMessages.set(address, message);
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  const { port } = server.server.address() as AddressInfo;
  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: "Roomrose <codes@example.com>",
    },
    getLatestMessage: (recipient) => latestMessages.get(recipient) ?? "",
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
