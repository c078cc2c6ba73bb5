import { Dimensions } from 'react-native';

import { typography } from '@/ui/theme/tokens';

/** What keeps its size on a phone: the system's bars, and the map, which scales as a whole. */
const FIXED_SIZE_SELECTOR =
  "[role='tablist'] *, [role='banner'] *, [role='img']:has(canvas) *, [aria-hidden]:has(> * > canvas) *";

/** Icons are text too, but have no font weight. */
function createFontRule(fontSize: number, fontScale: number): string {
  const selector = `[style*='font-size: ${fontSize}px'][style*='font-weight']`;
  return `${selector}:not(${FIXED_SIZE_SELECTOR}) { font-size: ${fontSize * fontScale}px !important; }`;
}

/**
 * Emulates the system's text size, which a browser does not report. Call it before the first
 * render, so that its listener runs before those of the components.
 */
export function installFontScale(): (fontScale: number) => void {
  const stylesheet = document.head.appendChild(document.createElement('style'));
  let currentFontScale = 1;
  Dimensions.addEventListener('change', () => {
    Object.assign(Dimensions.get('window'), { fontScale: currentFontScale });
  });

  return function setFontScale(fontScale) {
    if (fontScale === currentFontScale) return;
    currentFontScale = fontScale;
    stylesheet.textContent = Object.values(typography)
      .map(({ fontSize }) => createFontRule(fontSize, fontScale))
      .join('\n');
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
