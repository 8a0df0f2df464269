import type { LengthUnit } from "../settings/settingsSchema";

export const METRES_PER_INCH = 0.0254;
export const METRES_PER_FOOT = 0.3048;

export function formatLength(lengthM: number, unit: LengthUnit): string {
  if (unit === "m") return `${Number(lengthM.toFixed(2))} m`;
  const totalInches = Math.round(lengthM / METRES_PER_INCH);
  return `${Math.floor(totalInches / 12)}′ ${totalInches % 12}″`;
}

export function formatArea(areaM2: number, unit: LengthUnit): string {
  return unit === "m"
    ? `${areaM2.toFixed(1)} m²`
    : `${Math.round(areaM2 / METRES_PER_FOOT ** 2)} ft²`;
}
