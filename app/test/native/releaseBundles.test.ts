import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  APP_DIRECTORY,
  createOutputDirectory,
  NODE_MODULES_DIRECTORY,
  runProgram,
  runReactNative,
} from './reactNativeCli';

const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_PATH = path.join(
  NODE_MODULES_DIRECTORY,
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);
const outputDirectory = createOutputDirectory();

function buildReleaseBundle(platform: string, bundlePath: string, apiBaseUrl: string) {
  const outputArgs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  // Gradle and Xcode also leave minification to Hermes.
  const buildArgs = ['--entry-file=index.js', `--platform=${platform}`, '--dev=false', '--minify=false'];
  return runReactNative(['bundle', ...buildArgs, ...outputArgs], { API_BASE_URL: apiBaseUrl });
}

/** Returns paths relative to the app's directory. */
function getBundledPaths(bundlePath: string): string[] {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sections.flatMap(({ map }) => map.sources).map((source) => path.relative(APP_DIRECTORY, source));
}

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);

  beforeAll(() => buildReleaseBundle(platform, bundlePath, 'https://backend.invalid/'));

  it('holds the native services', () => {
    expect(getBundledPaths(bundlePath)).toContain('src/platform/createNativeServices.ts');
  });

  it('holds no development or test code', () => {
    const developmentPathPattern =
      /^(dev|test|e2e|benchmarks)\/|^\.\.\/server\/|\.test\.|\/(sql\.js|maplibre-gl|react-native-web)\//;

    expect(getBundledPaths(bundlePath).filter((source) => developmentPathPattern.test(source))).toEqual([]);
  });

  it('holds API_BASE_URL without its trailing slash', () => {
    expect(readFileSync(bundlePath, 'utf8').includes('"https://backend.invalid"')).toBe(true);
  });

  it('compiles to less than 6 MB of Hermes bytecode', async () => {
    await runProgram(HERMESC_PATH, [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      `${bundlePath}.hbc`,
      bundlePath,
    ]);

    expect(statSync(`${bundlePath}.hbc`).size).toBeLessThan(MAX_BYTECODE_BYTES);
  });
});

it.each(['', 'http://backend.invalid'])(
  'refuses a release bundle for API_BASE_URL "%s"',
  async (apiBaseUrl) => {
    const build = buildReleaseBundle('ios', path.join(outputDirectory, 'refused.js'), apiBaseUrl);

    await expect(build).rejects.toThrow('API_BASE_URL must start with https://');
  },
);
