import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import samplePlanAsset from "../../assets/samplePlan.pdf";

export interface PickedFile {
  readonly uri: string;
  /** Empty when the picker gives none. */
  readonly name: string;
}

// Each picker resolves to null when the user cancels.

function toPickedFile({ assets }: ImagePickerResult): PickedFile | null {
  return assets && { uri: assets[0].uri, name: assets[0].fileName ?? "" };
}

export async function pickPhoto(): Promise<PickedFile | null> {
  return toPickedFile(await launchImageLibraryAsync({ shouldDownloadFromNetwork: true }));
}

/** Requires the camera permission. */
export async function takePhoto(): Promise<PickedFile | null> {
  return toPickedFile(await launchCameraAsync());
}

/** Offers pictures too, since a plan saved from an email is in Files and not in the photo library. */
export async function pickDocument(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: ["application/pdf", "image/*"] });
  return assets && { uri: assets[0].uri, name: assets[0].name };
}

export async function loadSampleFile(): Promise<PickedFile> {
  const asset = await Asset.fromModule(samplePlanAsset).downloadAsync();
  return { uri: asset.localUri ?? asset.uri, name: "Sample flat.pdf" };
}
