/** A message between the preview and the relay. Only the relay sends `listening` and `open`. */
export type RelayMessage =
  | { type: 'listening' }
  | { type: 'open'; connectionId: number }
  | { type: 'data'; connectionId: number; base64Data: string }
  | { type: 'close'; connectionId: number };
