import { buildSync, type BuildOptions } from 'esbuild';

/** Bundles `entryPath` and its imports into one classic script. */
export function bundleForPage(entryPath: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    ...options,
    entryPoints: [entryPath],
    bundle: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}
