import type { FilePicker } from '@/platform/files/file-picker';
import type { FileSharing } from '@/platform/files/file-sharing';

/** Downloads the file in place of the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ name, bytes }) {
    const url = URL.createObjectURL(
      new Blob([new Uint8Array(bytes)], { type: 'application/octet-stream' }),
    );
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    URL.revokeObjectURL(url);
  },
  // A download leaves no temporary file.
  deleteTemporaryFiles: () => Promise.resolve(),
};

function pickFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickDocument(maxByteCount) {
    const file = await pickFile('');
    if (!file) return { status: 'cancelled' };
    const { name, size: byteCount } = file;
    if (byteCount > maxByteCount) return { status: 'too-large', name, byteCount };
    return { status: 'picked', name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async pickImage(maxSidePixels) {
    const file = await pickFile('image/*');
    if (!file) return null;
    const image = await createImageBitmap(file);
    const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
  },
};
