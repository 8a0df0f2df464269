// Metro resolves an asset import to a module id.
declare module "*.ttf" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.png" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.html" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.pdf" {
  const moduleId: number;
  export default moduleId;
}
