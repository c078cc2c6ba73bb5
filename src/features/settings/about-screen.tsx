import logoCredits from '@/features/catalog/logo-credits.generated.json';
import { useDependencies } from '@/platform/dependencies-context';
import { ListScreen, Row, showErrorToast } from '@/ui';

import { APP_VERSION } from '@/platform/app-version';
import { BrandHeader } from './brand-header';
import libraryCredits from './library-credits.generated.json';

const SECTIONS = [
  { key: 'libraries', title: 'Libraries', items: libraryCredits },
  {
    key: 'logos',
    title: 'Logos',
    items: logoCredits,
    footer:
      'The other logos come from Simple Icons and SVG Logos under CC0. Every logo is a trademark of its owner.',
  },
];

const getCreditKey = ({ title }: { title: string }) => title;

export function AboutScreen() {
  const { linkOpener } = useDependencies();
  return (
    <ListScreen
      title="Version and licenses"
      header={<BrandHeader title="Stacktally" message={`Version ${APP_VERSION}`} />}
      sections={SECTIONS}
      getKey={getCreditKey}
      renderItem={({ title, license, sourceUrl }) => (
        <Row
          title={title}
          subtitle={license}
          hasChevron
          onPress={() => linkOpener.openUrl(sourceUrl).catch(showErrorToast)}
        />
      )}
    />
  );
}
