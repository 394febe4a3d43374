import { alertsQuerySchema, alertsResponseSchema } from '@transit/core';
import { getAlerts } from '../../alerts/getAlerts';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'One page of current and planned service alerts',
  querystring: alertsQuerySchema,
  response: { 200: alertsResponseSchema, ...ERROR_RESPONSES },
};

export function registerAlertsEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/alerts', { schema }, ({ query }) => getAlerts(getServices().getContext(), query));
}
