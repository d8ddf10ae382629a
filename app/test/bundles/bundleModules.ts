import { existsSync } from 'node:fs';
import { relative } from 'node:path';
import { readAppFile, resolveAppPath } from '../support/appFiles';

export const PLATFORMS = ['android', 'ios'] as const;

export function readBundle(platform: string): string {
  const path = resolveAppPath('build', platform, 'index.js');
  if (!existsSync(path)) throw new Error(`${path} is missing. Run "npm run bundle" first.`);
  return readAppFile(path);
}

/** Splits a bundle by its source map, which has a section for each module. */
export function listModules(platform: string): { path: string; code: string }[] {
  const lines = readBundle(platform).split('\n');
  const { sections } = JSON.parse(readAppFile('build', platform, 'index.js.map'));
  return sections.flatMap(({ offset, map }, index) => {
    const [source] = map.sources;
    // Metro's own prelude and final calls have no file.
    if (!source || !existsSync(source)) return [];
    return {
      path: relative(resolveAppPath('..'), source).replaceAll('\\', '/'),
      code: lines.slice(offset.line, sections[index + 1]?.offset.line).join('\n'),
    };
  });
}
