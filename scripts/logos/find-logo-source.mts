import iconifyLogos from '@iconify-json/logos/icons.json' with { type: 'json' };
import * as simpleIconExports from 'simple-icons';
import type { SimpleIcon } from 'simple-icons';

import logoOverrides from './logo-overrides.json' with { type: 'json' };

export type LogoSource = {
  /** The image's file name without extension. Services of one vendor can share an image. */
  name: string;
  svg: string;
  /** `#rrggbb`. Without it, the SVG's most frequent color is the brand color. */
  color?: string;
  /** The SVG is a white glyph on a colored tile, as opposed to a colored glyph. */
  isTile?: boolean;
  /** Set when the icon has a license of its own, beside its collection's CC0. */
  credit?: { title: string; license: string; sourceUrl: string };
};

type IconifyOverride = { iconify: string; color?: string; isTile?: boolean };
/** `null` means that no icon of the service is legible in one color, or that the match is wrong. */
type LogoOverride = { simpleIcons: string } | IconifyOverride | null;
type IconifyIcon = { body: string; width?: number; height?: number };

/** Licenses that allow commercial use and recoloring without applying to the app's own code. */
const ALLOWED_LICENSE = /^(CC0-1\.0|Unlicense|MIT|Apache-2\.0|BSD-\d-Clause|CC-BY(-SA)?-\d\.\d)$/;

const OVERRIDES: Record<string, LogoOverride> = logoOverrides;
const ICONIFY_ICONS: Record<string, IconifyIcon> = iconifyLogos.icons;
const SIMPLE_ICONS: SimpleIcon[] = Object.values(simpleIconExports);

/** Uses the override for `service.id`, else the Simple Icons entry with the same name or slug. */
export function findLogoSource(service: { id: string; name: string }): LogoSource | null {
  const defaultIcon =
    SIMPLE_ICONS.find((icon) => icon.slug === service.id.replaceAll('-', '')) ??
    SIMPLE_ICONS.find((icon) => icon.title === service.name);
  // A restriction applies to the mark itself, so another collection's copy is excluded too.
  if (defaultIcon && !hasAllowedLicense(defaultIcon)) return null;

  const override = OVERRIDES[service.id];
  if (override === null) return null;
  if (override && 'iconify' in override) return createIconifySource(override);

  const icon = override ? getSimpleIcon(override.simpleIcons) : defaultIcon;
  return icon && hasAllowedLicense(icon) ? createSimpleIconSource(icon) : null;
}

function hasAllowedLicense({ license }: SimpleIcon): boolean {
  return license === undefined || ALLOWED_LICENSE.test(license.type);
}

function getSimpleIcon(slug: string): SimpleIcon {
  const icon = SIMPLE_ICONS.find((candidate) => candidate.slug === slug);
  if (!icon) throw new Error(`simple-icons has no icon with slug "${slug}"`);
  return icon;
}

function createSimpleIconSource({
  slug,
  svg,
  hex,
  title,
  license,
  source,
}: SimpleIcon): LogoSource {
  return {
    name: slug,
    svg,
    color: `#${hex}`,
    credit: license && { title, license: license.type, sourceUrl: source },
  };
}

function createIconifySource({ iconify: name, color, isTile }: IconifyOverride): LogoSource {
  const icon = ICONIFY_ICONS[name];
  if (!icon) throw new Error(`@iconify-json/logos has no icon named "${name}"`);

  const viewBox = `0 0 ${icon.width ?? iconifyLogos.width} ${icon.height ?? iconifyLogos.height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${icon.body}</svg>`;
  return { name, svg, color, isTile };
}
