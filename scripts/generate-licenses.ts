// Writes the license texts of the app's direct and transitive dependencies, for the Licenses screen.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const APP_LOCATION = 'apps/mobile';
const OUTPUT_PATH = 'apps/mobile/assets/licenses.json';
const STICKER_LICENSE_PATH = 'apps/mobile/assets/stickers/LICENSE';

const packageSchema = z.object({
  name: z.string(),
  location: z.string(),
  license: z.string().optional().catch(undefined),
  dependencies: z.record(z.string(), z.string()).catch({}),
  /** The locations of the package's dependencies of every type. */
  to: z.array(z.string()),
});
type InstalledPackage = z.infer<typeof packageSchema>;

function listAppDependencies(): InstalledPackage[] {
  const json = execSync('npm query "*"', { encoding: 'utf8', maxBuffer: Infinity });
  const packages = z.array(packageSchema).parse(JSON.parse(json));
  const appPackages = new Set(packages.filter(({ location }) => location === APP_LOCATION));
  // A Set's iterator also visits the entries that are added during the iteration.
  for (const { to, dependencies } of appPackages) {
    for (const candidate of packages) {
      const isResolved = to.includes(candidate.location) || isWorkspace(candidate);
      if (isResolved && candidate.name in dependencies) appPackages.add(candidate);
    }
  }
  return [...appPackages].filter((appPackage) => !isWorkspace(appPackage));
}

function isWorkspace({ location }: InstalledPackage): boolean {
  return !location.includes('node_modules');
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function readUnwrappedText(path: string): string {
  return readFileSync(path, 'utf8')
    .replaceAll('\r', '')
    .replace(/(?<=.{56})\n *(?=\S)/g, ' ')
    .trim();
}

function readLicenseText({ location, license }: InstalledPackage): string {
  const texts = readdirSync(location, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map((entry) => readUnwrappedText(join(location, entry.name)));
  if (texts.length > 0) return texts.join('\n\n');
  return license ?? 'This package includes no license text.';
}

const textByName = new Map(
  listAppDependencies().map((dependency) => [dependency.name, readLicenseText(dependency)]),
);
const entries = [...textByName].sort(([first], [second]) => first.localeCompare(second, 'en'));
const stickerLicense = readUnwrappedText(STICKER_LICENSE_PATH);
entries.unshift(['Fluent Emoji (stickers)', stickerLicense.slice(stickerLicense.indexOf('MIT License'))]);
const texts = [...new Set(entries.map(([, text]) => text))];
const packages = entries.map(([name, text]) => ({ name, textIndex: texts.indexOf(text) }));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 1)}\n`);
console.log(`Wrote the licenses of ${packages.length} packages to ${OUTPUT_PATH}.`);
