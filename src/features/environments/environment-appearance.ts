import { capitalizeText } from '@/domain/capitalize-text';
import type { IconName, TileColor } from '@/ui';

interface EnvironmentAppearance {
  icon: IconName;
  iconColor: TileColor;
}

export function getEnvironmentAppearance(name: string): EnvironmentAppearance {
  if (/^(prod|live)/i.test(name)) return { icon: 'rocket', iconColor: 'green' };
  if (/^(stag|test|preview|qa|sandbox)/i.test(name)) return { icon: 'flask', iconColor: 'amber' };
  if (/^(dev|local)/i.test(name)) return { icon: 'laptop', iconColor: 'blue' };
  return { icon: 'layers', iconColor: 'indigo' };
}

/** Capitalizes a conventional name for use as a title. Any other, such as "qa-eu", stays as typed. */
export function getEnvironmentTitle(name: string): string {
  return /^(production|staging|development)$/.test(name) ? capitalizeText(name) : name;
}
