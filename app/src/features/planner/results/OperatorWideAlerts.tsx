import type { ComponentProps, ReactElement } from 'react';
import { AlertsBanner } from '../../alerts';

/** Heads the results with a strike, which can also be the cause of an empty plan. */
export function OperatorWideAlerts({ alerts, style }: ComponentProps<typeof AlertsBanner>): ReactElement {
  return <AlertsBanner alerts={alerts.filter(({ isOperatorWide }) => isOperatorWide)} style={style} />;
}
