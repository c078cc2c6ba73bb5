import type { ComponentProps } from 'react';

import type { Rect } from '@/domain/architecture-map/geometry';
import { Text } from '@/ui';

/** One line of text in map units. The system's text size scales the whole map instead. */
export function MapText(props: ComponentProps<typeof Text>) {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

export function getRectStyle({ x, y, width, height }: Rect) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}
