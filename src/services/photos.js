import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Refusal } from '../../functions/domain/refusals.js';

const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2];

async function launchPicker({ source, isSelfie }) {
  if (source === 'gallery') return ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted)
    throw new Refusal('camera_denied');
  const cameraType = isSelfie ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'], cameraType });
}

async function compressImage({ uri, width, height }, { maxSidePx, maxBytes }) {
  const manipulator = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSidePx) {
    manipulator.resize(width > height ? { width: maxSidePx } : { height: maxSidePx });
  }
  const image = await manipulator.renderAsync();
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if ((base64.length * 3) / 4 <= maxBytes) return base64;
  }
  throw new Refusal('image_too_large');
}

export const photos = {
  /** Resolves to a base64 JPEG within `limits`, or null if the user cancels. */
  async pickPhoto({ source, isSelfie, limits }) {
    const { canceled, assets } = await launchPicker({ source, isSelfie });
    return canceled ? null : compressImage(assets[0], limits);
  },
};
