import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";

import type { FilePicker, PickResult } from "@/libs/services/file-picker";

const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 0.8,
  // Converts HEIC to JPEG, which companions on Android can display.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function pickDocument(): Promise<PickResult> {
  const result = await getDocumentAsync();
  const asset = result.assets?.[0];
  if (!asset) return { status: "cancelled" };
  return {
    status: "picked",
    file: {
      uri: asset.uri,
      fileName: asset.name,
      mimeType: asset.mimeType ?? "application/octet-stream",
      sizeBytes: asset.size ?? 0,
    },
  };
}

function toPickResult(result: ImagePicker.ImagePickerResult): PickResult {
  const asset = result.assets?.[0];
  if (!asset) return { status: "cancelled" };
  return {
    status: "picked",
    file: {
      uri: asset.uri,
      fileName: asset.fileName ?? "Photo.jpg",
      mimeType: asset.mimeType ?? "image/jpeg",
      sizeBytes: asset.fileSize ?? 0,
    },
  };
}

/** The system photo picker runs outside the app and needs no permission. */
async function pickPhoto(): Promise<PickResult> {
  return toPickResult(await ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS));
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: "denied" };
  return toPickResult(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS));
}

const PICKERS = { document: pickDocument, photoLibrary: pickPhoto, camera: takePhoto };

export const filePicker: FilePicker = {
  pickFile: (source) => PICKERS[source](),
};
