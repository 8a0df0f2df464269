import { parseArgs } from "node:util";
import { z } from "zod";
import { simulateSeeds } from "./simulateSeeds";

const PROGRESS_INTERVAL = 50;

const countSchema = z.coerce.number().int().positive();

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      first: { type: "string", default: "1" },
      count: { type: "string", default: "1000" },
    },
  });
  const seedCount = countSchema.parse(values.count);
  let printedCount = 0;
  const report = await simulateSeeds(
    countSchema.parse(values.first),
    seedCount,
    (seed, { violations }) => {
      while (printedCount < violations.length) console.error(violations[printedCount++]);
      if (seed % PROGRESS_INTERVAL === 0) console.log(`Seed ${seed} done`);
    },
  );
  console.table(report.eventCounts);
  console.log(`${seedCount} seeds, ${report.violations.length} violations`);
  process.exitCode = report.violations.length === 0 ? 0 : 1;
}

void main();
