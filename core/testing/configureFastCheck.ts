import fc from "fast-check";

fc.configureGlobal({ seed: 24, numRuns: 100 });
