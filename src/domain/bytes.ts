const UINT32_BYTE_COUNT = 4;

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, { length }) => byteCount + length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Big-endian. */
export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT32_BYTE_COUNT);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export interface ByteReader {
  readBytes(byteCount: number): Uint8Array;
  readUint32(): number;
  isAtEnd(): boolean;
}

/** Reads copies of consecutive ranges. A read past the end throws the result of `createEndError`. */
export function createByteReader(bytes: Uint8Array, createEndError: () => Error): ByteReader {
  let offset = 0;

  function readBytes(byteCount: number): Uint8Array {
    if (offset + byteCount > bytes.length) throw createEndError();
    const range = new Uint8Array(bytes.subarray(offset, offset + byteCount));
    offset += byteCount;
    return range;
  }

  return {
    readBytes,
    readUint32: () => new DataView(readBytes(UINT32_BYTE_COUNT).buffer).getUint32(0),
    isAtEnd: () => offset === bytes.length,
  };
}
