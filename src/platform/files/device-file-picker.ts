import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { AppPresence } from '../app-state/app-presence';
import type { FilePicker } from './file-picker';

export function createDeviceFilePicker(appPresence: AppPresence): FilePicker {
  return {
    async pickDocument(maxByteCount) {
      const { assets } = await appPresence.runWithOverlay(() =>
        getDocumentAsync({ copyToCacheDirectory: false }),
      );
      const asset = assets?.[0];
      if (!asset) return { status: 'cancelled' };

      const file = new File(asset.uri);
      try {
        const byteCount = asset.size ?? file.size;
        if (byteCount > maxByteCount) return { status: 'too-large', name: asset.name, byteCount };
        return { status: 'picked', name: asset.name, bytes: await file.bytes() };
      } finally {
        // iOS hands over a temporary copy. Android's URI is the user's own file.
        if (Platform.OS === 'ios') file.delete();
      }
    },

    async pickImage(maxSidePixels) {
      const { assets } = await appPresence.runWithOverlay(() =>
        launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] }),
      );
      const asset = assets?.[0];
      if (!asset) return null;

      const image = await ImageManipulator.manipulate(asset.uri, {
        maxWidth: maxSidePixels,
        maxHeight: maxSidePixels,
      }).renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
      return new File(uri).bytes();
    },
  };
}
