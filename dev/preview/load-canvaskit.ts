declare const CanvasKitInit: () => Promise<unknown>;

/** Skia reads the global `CanvasKit` when it is first imported. */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    Object.assign(script, { src: '/canvaskit.js', onload: resolve, onerror: reject });
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
