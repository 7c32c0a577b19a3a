import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ON_WEB } from '../config/environment';

const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp', 'image/heic'];

// "Compatible" makes an iPhone hand over a JPEG in place of its HEIC original.
const PICTURE = { mediaTypes: 'images', quality: 0.85, preferredAssetRepresentationMode: 'compatible' };

/** `{ file, bytes }`, where `file` is what FormData takes on this platform, or null when nothing was chosen. */
function chosen({ canceled, assets }) {
  if (canceled || !assets?.length) return null;
  const [{ file, uri, mimeType, size, fileSize }] = assets;
  return {
    file: ON_WEB ? file : { uri, name: 'upload', type: mimeType ?? 'application/octet-stream' },
    bytes: size ?? fileSize,
  };
}

export const chooseDocument = () => getDocumentAsync({ type: DOCUMENT_TYPES, base64: false }).then(chosen);

export const choosePicture = () => launchImageLibraryAsync(PICTURE).then(chosen);

export const choosePortrait = () =>
  launchImageLibraryAsync({ ...PICTURE, allowsEditing: true, aspect: [1, 1] }).then(chosen);
