import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface LockfileEntry {
  dev?: boolean;
  devOptional?: boolean;
  optional?: boolean;
}

interface Manifest {
  name: string;
  version: string;
  license?: string;
  /** The deprecated form of `license`. */
  licenses?: { type: string }[];
}

interface LicenseList {
  packages: { name: string; version: string; license: string; paragraphIndexes: number[] }[];
  /** Most license texts differ only in their copyright line, so each paragraph is stored once. */
  paragraphs: string[];
}

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

function readJson(...pathSegments: string[]): unknown {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

/** Joins hard-wrapped lines, so that the text wraps at the width of the screen. */
function readLicenseParagraphs(packageDirectory: string): string[] {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry => entry.name)
    .sort()
    .flatMap(fileName =>
      readFileSync(path.join(packageDirectory, fileName), 'utf8').split(/\n\s*\n/),
    )
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/**
 * Reads the license of every direct and transitive production dependency. Optional packages are
 * left out: they are build-host binaries whose presence depends on the operating system.
 */
export function collectLicenses(projectRoot: string): LicenseList {
  const lockfile = readJson(projectRoot, 'package-lock.json') as {
    packages: Record<string, LockfileEntry>;
  };
  const installedPackages = Object.entries(lockfile.packages)
    .filter(
      ([location, entry]) => location !== '' && !entry.dev && !entry.devOptional && !entry.optional,
    )
    .map(([location]) => {
      const directory = path.join(projectRoot, location);
      const manifest = readJson(directory, 'package.json') as Manifest;
      return [
        `${manifest.name.replace(/^@/, '')} ${manifest.version}`,
        { directory, manifest },
      ] as const;
    });

  const paragraphs: string[] = [];
  function getParagraphIndex(paragraph: string): number {
    if (!paragraphs.includes(paragraph)) {
      paragraphs.push(paragraph);
    }
    return paragraphs.indexOf(paragraph);
  }

  const packages = [...new Map(installedPackages)]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, { directory, manifest }]) => ({
      name: manifest.name,
      version: manifest.version,
      license: manifest.license ?? manifest.licenses?.map(({ type }) => type).join(' OR ') ?? '',
      paragraphIndexes: readLicenseParagraphs(directory).map(getParagraphIndex),
    }));
  return { packages, paragraphs };
}
