import type { ReactElement } from 'react';
import type { Scenario } from '../../scenarios/scenario';
import { SCENARIO_GROUPS } from '../scenarioCatalog';

export function ScenarioList({ currentScenario }: { currentScenario: Scenario | null }): ReactElement {
  return (
    <nav>
      <h2>Scenarios</h2>
      <a href="/" aria-current={currentScenario === null}>
        The app on the dev server
      </a>
      {SCENARIO_GROUPS.map(({ name, scenarios }) => (
        <details key={name} open={scenarios.some((scenario) => scenario === currentScenario)}>
          <summary>{name}</summary>
          {scenarios.map((scenario) => {
            const id = `${name}/${scenario.name}`;
            return (
              <a
                key={id}
                href={`/?scenario=${id}`}
                data-scenario-id={id}
                aria-current={scenario === currentScenario}
              >
                {scenario.name}
              </a>
            );
          })}
        </details>
      ))}
    </nav>
  );
}
