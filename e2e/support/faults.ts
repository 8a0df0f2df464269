import type { Page } from "@playwright/test";
import type { Services } from "@roomrose/frontend/lib/services";

type ServiceName = keyof Services;
type MethodName<Service extends ServiceName> = keyof NonNullable<Services[Service]> & string;
type Outcome = "hang" | "reject" | { readonly value: unknown };

/** Runs `sql` on the app's own connection. */
export function runSql(page: Page, sql: string): Promise<void> {
  return page.evaluate((statement) => devDatabase.execAsync(statement), sql);
}

/** The replacement lasts until the next reload. */
function replaceMethod(
  page: Page,
  replacement: { service: ServiceName; method: string; outcome: Outcome },
): Promise<void> {
  return page.evaluate(({ service, method, outcome }) => {
    Object.assign(devServices[service] ?? {}, {
      async [method]() {
        if (outcome === "reject") throw new Error(`Simulated failure of ${service}.${method}`);
        return outcome === "hang" ? new Promise(() => undefined) : outcome.value;
      },
    });
  }, replacement);
}

export function hangService<Service extends ServiceName>(
  page: Page,
  service: Service,
  method: MethodName<Service>,
): Promise<void> {
  return replaceMethod(page, { service, method, outcome: "hang" });
}

export function failService<Service extends ServiceName>(
  page: Page,
  service: Service,
  method: MethodName<Service>,
): Promise<void> {
  return replaceMethod(page, { service, method, outcome: "reject" });
}

export function stubService<Service extends ServiceName>(
  page: Page,
  service: Service,
  method: MethodName<Service>,
  value: unknown,
): Promise<void> {
  return replaceMethod(page, { service, method, outcome: { value } });
}
