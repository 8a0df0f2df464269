// Metro evaluates a module on first use, and a dev store loads its saved state asynchronously.
// Without these imports, the first read of each store would return its defaults.
import "./billing/localBilling";
import "./browser/browserExporter";
import "./simulator/simulatorSettings";
import "./storage/storageFaults";
// Defines the `roomSimulator` global.
import "./simulator/phoneControls";
