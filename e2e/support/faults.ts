import type { Page } from "@playwright/test";
import type { Services } from "@roomrose/frontend/lib/services";

/** Runs `sql` on the app's own connection. */
export function runSql(page: Page, sql: string): Promise<void> {
  return page.evaluate((statement) => devDatabase.execAsync(statement), sql);
}

/** Until the next reload, calls of the method never settle. */
export function hangService<Name extends keyof Services>(
  page: Page,
  serviceName: Name,
  methodName: keyof NonNullable<Services[Name]> & string,
): Promise<void> {
  const names: [keyof Services, string] = [serviceName, methodName];
  return page.evaluate(([service, method]) => {
    Object.assign(devServices[service] ?? {}, { [method]: () => new Promise(() => undefined) });
  }, names);
}
