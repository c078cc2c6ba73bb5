import { parseInput } from '@/domain/errors';
import { linkUrlSchema, type ProjectLink } from '@/domain/records/project';
import { useDependencies } from '@/platform/dependencies-context';
import { Row, Section, showToast, sizes, SystemIcon } from '@/ui';

function formatUrl(url: string): string {
  return url.replace(/^https:\/\/|\/$/gi, '');
}

export function LinksSection({ links, onEdit }: { links: ProjectLink[]; onEdit: () => void }) {
  const { linkOpener } = useDependencies();

  async function openLink(url: string) {
    try {
      // A synced or restored link has not passed through this device's form.
      await linkOpener.openUrl(parseInput(linkUrlSchema, url));
    } catch {
      showToast('Couldn’t open this link.', 'error');
    }
  }

  return (
    <Section
      title="Links"
      action={
        links.length > 0
          ? { label: 'Edit', accessibilityLabel: 'Edit links', onPress: onEdit }
          : undefined
      }
    >
      {links.map(({ label, url }, index) => (
        <Row
          key={index}
          icon="link"
          iconColor="blue"
          title={label || formatUrl(url)}
          subtitle={label && formatUrl(url)}
          trailing={<SystemIcon name="externalLink" color="outline" size={sizes.smallIcon} />}
          onPress={() => void openLink(url)}
        />
      ))}
      {links.length === 0 && (
        <Row
          icon="link"
          iconColor="blue"
          title="Add a link"
          subtitle="Keep the repository, dashboards and docs one tap away."
          onPress={onEdit}
        />
      )}
    </Section>
  );
}
