/** The import rules that docs/architecture.md explains. */
const TEST_FILES = '\\.test\\.tsx?$|^[^/]+/(test|e2e)/';
const QUERY_DIRECTORIES = 'planner|departures|trips|stops|vehicles|alerts|places|basemap';
const IMPORT_DIRECTORIES = 'importer|download|snapshot';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

function forbidServerImport(name, fromDirectories, toDirectories) {
  return forbidImport(
    name,
    { path: `^server/src/(${fromDirectories})/`, pathNot: TEST_FILES },
    { path: `^server/src/(${toDirectories})/` },
  );
}

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    {
      ...forbidImport('no-directory-cycles', { path: '^(app|server)/src/' }, { circular: true }),
      scope: 'folder',
    },
    forbidImport('app-not-to-server', { path: '^app/' }, { path: '^server/' }),
    forbidImport('server-not-to-app', { path: '^server/' }, { path: '^app/' }),
    forbidImport('core-not-to-workspaces', { path: '^core/' }, { path: '^(app|server)/|node_modules/react' }),
    forbidImport('core-not-to-node', { path: '^core/' }, { dependencyTypes: ['core'] }),
    forbidImport(
      'source-not-to-dev-or-test',
      { path: '^[^/]+/src/|^app/index\\.js$', pathNot: TEST_FILES },
      { path: '^(app|core|server)/(dev|test|e2e|benchmarks)/' },
    ),
    forbidImport(
      'platform-only-from-entry-point',
      { path: '^app/', pathNot: `^app/index\\.js$|^app/src/platform/|${TEST_FILES}` },
      { path: '^app/src/platform/' },
    ),
    forbidImport(
      'feature-to-feature-through-index',
      { path: '^app/src/features/([^/]+)/' },
      { path: '^app/src/features/', pathNot: '^app/src/features/($1/|[^/]+/index\\.ts$)' },
    ),
    forbidImport(
      'feature-not-to-navigation',
      { path: '^app/src/features/' },
      { path: '^app/src/navigation/' },
    ),
    forbidImport(
      'map-not-to-features',
      { path: '^app/src/features/map/' },
      { path: '^app/src/features/', pathNot: '^app/src/features/map/' },
    ),
    forbidImport(
      'ui-not-to-data',
      { path: '^app/src/ui/' },
      { path: '^app/src/(api|storage|features|navigation)/' },
    ),
    forbidServerImport('http-not-to-commands', `http|${IMPORT_DIRECTORIES}|operators`, 'commands'),
    forbidServerImport('queries-not-to-http', QUERY_DIRECTORIES, 'commands|http|importer|download'),
    forbidServerImport(
      'realtime-not-to-queries',
      'realtime|streets',
      `commands|http|${QUERY_DIRECTORIES}|${IMPORT_DIRECTORIES}`,
    ),
    forbidImport(
      'timetable-only-to-arrays',
      { path: '^server/src/(timetable|arrays)/', pathNot: TEST_FILES },
      { path: '^server/src/', pathNot: '^server/src/($1|arrays)/' },
    ),
    forbidImport(
      'raptor-imports-nothing',
      { path: '^server/src/raptor/', pathNot: TEST_FILES },
      { path: '^(core|server)/', pathNot: '^server/src/raptor/' },
    ),
    forbidImport(
      'operators-only-from-commands',
      { path: '^server/src/', pathNot: `^server/src/(commands|operators)/|${TEST_FILES}` },
      { path: '^server/src/operators/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: `^app/(android|ios)/|^(app|app/dev|server)/dist/|test-results/|${TEST_FILES}` },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'react-native', 'default', 'types'],
    },
  },
};
