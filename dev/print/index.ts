import { PRINT_PORT } from "./printPort";
import { createPrintServer } from "./printServer";

createPrintServer().listen(PRINT_PORT, "127.0.0.1");
