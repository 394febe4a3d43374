/**
 * Compiles the long-running commands to `dist/`. Under tsx, each of the server's threads would have a loader thread,
 * which doubles the start-up time and adds 110 MB.
 */
import { build } from 'esbuild';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ENTRY_PATHS = [
  'src/commands/serve.ts',
  'src/commands/start.ts',
  'src/commands/import.ts',
  'src/commands/realtimeWorker.ts',
  'src/planner/plannerWorker.ts',
];

/** Replicas can start together from one directory, and an unchanged bundle can be read-only. */
function updateFile(filePath, text) {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === text) return;
  const partialPath = `${filePath}.${process.pid}`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(partialPath, text);
  renameSync(partialPath, filePath);
}

const { dependencies } = JSON.parse(readFileSync(path.join(import.meta.dirname, 'package.json'), 'utf8'));
const { outputFiles } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ENTRY_PATHS,
  entryNames: '[name]',
  // As deep as the source files, so that paths relative to `import.meta` stay valid.
  outdir: 'dist/commands',
  bundle: true,
  external: Object.keys(dependencies).filter((name) => name !== '@transit/core'),
  platform: 'node',
  format: 'esm',
  write: false,
});
for (const { path: filePath, text } of outputFiles) updateFile(filePath, text);
