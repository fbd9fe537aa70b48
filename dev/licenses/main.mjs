// Writes mobile/assets/licenses.json, which Settings shows. Run it after adding or removing a dependency.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  findBundledPackages,
  findDirectDependencies,
  findTransitiveDependencies,
  readManifest,
  ROOT_DIRECTORY,
} from './findPackages.mjs';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'mobile/assets/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Joins hard-wrapped lines and drops rules, so that the text reflows on a phone. */
function unwrapParagraphs(text) {
  return text
    .replace(/^[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readLicense(packageDirectory) {
  const { name, license, author, homepage } = readManifest(packageDirectory);
  const fileTexts = readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(packageDirectory, entry.name), 'utf8'));
  // For a package without a license file, its manifest is all there is to show.
  const declaration = [author?.name ?? author, license && `https://spdx.org/licenses/${license}.html`, homepage];
  const paragraphs = fileTexts.length > 0 ? fileTexts : declaration;
  return { name, license, text: unwrapParagraphs(paragraphs.join('\n\n')) };
}

const packageDirectories = new Set([
  ...findBundledPackages(),
  // Native-only modules have no code in a bundle.
  ...findDirectDependencies(path.join(ROOT_DIRECTORY, 'mobile')),
  ...findTransitiveDependencies(path.join(ROOT_DIRECTORY, 'core')),
  ...findTransitiveDependencies(path.join(ROOT_DIRECTORY, 'desktop')),
  // The desktop window's renderer.
  ...findTransitiveDependencies(path.join(ROOT_DIRECTORY, 'node_modules/react-native-web')),
]);

const licensesByName = new Map([...packageDirectories].map(readLicense).map((entry) => [entry.name, entry]));
const licenses = [...licensesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
const texts = [...new Set(licenses.map(({ text }) => text))];
const packages = licenses.map(({ name, license, text }) => ({ name, license, textIndex: texts.indexOf(text) }));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
console.log(`Wrote ${packages.length} packages to ${path.relative(ROOT_DIRECTORY, OUTPUT_PATH)}.`);
