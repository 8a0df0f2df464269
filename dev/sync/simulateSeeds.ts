import { startTestServer } from "@roomrose/backend/testing/testServer";
import { ServerDatabase } from "./serverDatabase";
import { Simulation } from "./simulation";

interface SimulationReport {
  readonly violations: string[];
  readonly eventCounts: Record<string, number>;
}

export async function simulateSeeds(
  firstSeed: number,
  seedCount: number,
  reportProgress?: (seed: number, report: SimulationReport) => void,
): Promise<SimulationReport> {
  // Small pages put faults and crashes between the pages of one listing.
  const server = await startTestServer({ limits: { recordsPerPage: 3 } });
  const database = new ServerDatabase(server.databaseUrl);
  const report: SimulationReport = { violations: [], eventCounts: {} };
  const countEvent = (name: string): void => {
    report.eventCounts[name] = (report.eventCounts[name] ?? 0) + 1;
  };

  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    try {
      await new Simulation(seed, { server, database, countEvent }).run();
    } catch (error) {
      report.violations.push(`Seed ${seed}: ${String(error)}`);
    }
    server.logLines.length = 0;
    reportProgress?.(seed, report);
  }
  await database.close();
  await server.close();
  return report;
}
