import type { Scenario } from '../scenarios/scenario';

const modulesByPath = import.meta.glob<{ scenarios?: Scenario[] }>('../scenarios/*.ts', { eager: true });

/** The scenarios of each file in dev/scenarios. A scenario's id is `<group name>/<scenario name>`. */
export const SCENARIO_GROUPS = Object.entries(modulesByPath).flatMap(([path, { scenarios }]) =>
  scenarios ? { name: path.slice('../scenarios/'.length, -'.ts'.length), scenarios } : [],
);

export function getScenario(scenarioId: string): Scenario {
  const [groupName, scenarioName] = scenarioId.split('/');
  const group = SCENARIO_GROUPS.find(({ name }) => name === groupName);
  const scenario = group?.scenarios.find(({ name }) => name === scenarioName);
  if (!scenario) throw new Error(`Unknown scenario "${scenarioId}"`);
  return scenario;
}
