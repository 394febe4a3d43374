import { transformAsync } from '@babel/core';
import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };

const CACHE_DIRECTORY = path.join(
  import.meta.dirname,
  '../node_modules/.cache/worklets',
  workletsPackage.version,
);

/** The result is cached on disk, because Babel would otherwise take nine tenths of each build. */
async function transformWorklets(code, filename) {
  const cachePath = path.join(CACHE_DIRECTORY, hash('sha1', filename + code));
  if (existsSync(cachePath)) return readFileSync(cachePath, 'utf8');

  const result = await transformAsync(code, {
    filename,
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(cachePath, result.code);
  return result.code;
}

/** Reanimated finds the dependencies of an animated style in the closure that this Vite plugin records. */
export const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\/(app\/src|react-native-reanimated|react-native-gesture-handler|@gorhom)\/.*\.[jt]sx?$/,
      code: /['"]worklet['"]|use(Animated[A-Z]\w+|DerivedValue|\w+Gesture)\(|Gesture\.\w+\(/,
    },
    handler: async (code, filename) => ({ code: await transformWorklets(code, filename), map: null }),
  },
};
