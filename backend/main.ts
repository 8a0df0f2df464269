import { parseConfig } from "./config";
import { createSmtpMailer } from "./mail/smtpMailer";
import { closeOnSignals, reportFatalError } from "./processLifecycle";
import { startServer } from "./startServer";

async function main(): Promise<void> {
  const { smtpUrl, mailFrom, ...options } = parseConfig(process.env);
  closeOnSignals(await startServer({ ...options, mailer: createSmtpMailer(smtpUrl, mailFrom) }));
}

main().catch(reportFatalError);
