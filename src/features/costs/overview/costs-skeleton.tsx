import { radii, SkeletonBlock, SkeletonRows, sizes } from '@/ui';

const TOTAL_CARD_HEIGHT = 260;

export function CostsSkeleton() {
  return (
    <>
      <SkeletonBlock width="100%" radius={radii.card} height={sizes.touchTarget} />
      <SkeletonBlock width="100%" radius={radii.card} height={TOTAL_CARD_HEIGHT} />
      <SkeletonRows />
    </>
  );
}
