import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const GENERATED_ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, "frontend/assets/generated");
