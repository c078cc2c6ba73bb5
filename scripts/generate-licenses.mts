// Lists the app's direct dependencies for Settings > Version and licenses.
import { readFileSync, writeFileSync } from 'node:fs';

interface Manifest {
  license?: string;
  dependencies: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

const credits = Object.keys(readManifest('.').dependencies)
  .sort()
  .map((name) => {
    const { license } = readManifest(`node_modules/${name}`);
    if (!license) throw new Error(`Package ${name} declares no license`);
    return { title: name, license, sourceUrl: `https://www.npmjs.com/package/${name}` };
  });

writeFileSync(
  'src/features/settings/library-credits.generated.json',
  `${JSON.stringify(credits, null, 2)}\n`,
);
