import { Hero, IconTile, sizes, type IconName, type TileColor } from '@/ui';

interface BackupHeroProps {
  icon: IconName;
  color: TileColor;
  title: string;
  subtitle: string;
}

export function BackupHero({ icon, color, ...titles }: BackupHeroProps) {
  return (
    <Hero leading={<IconTile icon={icon} color={color} size={sizes.heroLogo} />} {...titles} />
  );
}
