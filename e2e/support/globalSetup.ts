export { startAppServer as default } from "./appServer";
