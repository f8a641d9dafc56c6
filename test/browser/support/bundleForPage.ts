import { buildSync, type BuildOptions } from 'esbuild';

/** Resolves modules as Metro does for the web. */
const WEB_OPTIONS: BuildOptions = {
  resolveExtensions: ['.web.ts', '.web.js', '.ts', '.js'],
  alias: { 'react-native': 'react-native-web' },
  loader: { '.js': 'jsx', '.png': 'empty' },
};

/** Bundles `entryPath` and its imports into one classic script. */
export function bundleForPage(entryPath: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    ...WEB_OPTIONS,
    ...options,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}
