import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for the Chromium on PATH, with software WebGL for the map. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`);
  // Without a GPU, compositing in software costs far less than through SwiftShader.
  return { executablePath, args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing'] };
}
