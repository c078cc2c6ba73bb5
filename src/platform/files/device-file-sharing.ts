import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { AppPresence } from '../app-state/app-presence';
import type { FileSharing } from './file-sharing';

const EXPORT_DIRECTORY = 'exports';
/** Our exports, and the directories that expo-image-picker and expo-image-manipulator write. */
const TEMPORARY_DIRECTORIES = [EXPORT_DIRECTORY, 'ImagePicker', 'ImageManipulator'];
/** On Android the receiving app may read the file after the share sheet has closed. */
export const ANDROID_DELETION_DELAY_MS = 60_000;

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export function createDeviceFileSharing(appPresence: AppPresence): FileSharing {
  return {
    async shareFile({ name, bytes }) {
      const directory = new Directory(Paths.cache, EXPORT_DIRECTORY, randomUUID());
      try {
        const file = new File(directory, name);
        file.create({ intermediates: true });
        await file.write(bytes);
        // With a MIME type or a UTI, iOS appends an extension and leaves a hard link behind.
        await appPresence.runWithOverlay(() => shareAsync(file.uri));
      } finally {
        if (Platform.OS === 'android') {
          setTimeout(() => deleteDirectory(directory), ANDROID_DELETION_DELAY_MS);
        } else {
          deleteDirectory(directory);
        }
      }
    },
    async deleteTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORIES) deleteDirectory(new Directory(Paths.cache, name));
    },
  };
}
