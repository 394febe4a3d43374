import { act } from '@testing-library/react-native';
import { buildAlert } from '../../../dev/fixtures/alerts';
import { renderHookWithRuntime } from '../../../test/renderWithRuntime';
import { useAlerts } from './useAlerts';

const buildAlerts = (ids: string[]) => ids.map((id) => buildAlert({ id }));

async function renderAlertsInPagesOfTwo(ids: string[]) {
  const app = await renderHookWithRuntime(() => useAlerts({}), {
    data: { alerts: buildAlerts(ids), alertPageSize: 2 },
  });
  async function loadMore() {
    await act(() => app.getResult().loadMore());
    await app.advanceTime();
  }
  const getAlertIds = () => app.getResult().data?.alerts.map(({ id }) => id);
  return Object.assign(app, { loadMore, getAlertIds });
}

it('starts with the first page', async () => {
  const app = await renderAlertsInPagesOfTwo(['A', 'B', 'C']);

  expect(app.getAlertIds()).toEqual(['A', 'B']);
  expect(app.getResult().hasMore).toBe(true);
});

it('appends the last page', async () => {
  const app = await renderAlertsInPagesOfTwo(['A', 'B', 'C']);

  await app.loadMore();

  expect(app.getAlertIds()).toEqual(['A', 'B', 'C']);
  expect(app.getResult().hasMore).toBe(false);
});

it('lists an alert once when a new one has moved it to the next page', async () => {
  const app = await renderAlertsInPagesOfTwo(['A', 'B', 'C']);
  app.backend.data.alerts = buildAlerts(['new', 'A', 'B', 'C']);

  await app.loadMore();

  expect(app.getAlertIds()).toEqual(['A', 'B', 'C']);
});

it('refreshes every loaded page after 5 minutes', async () => {
  const app = await renderAlertsInPagesOfTwo(['A', 'B', 'C']);
  await app.loadMore();
  app.backend.data.alerts = buildAlerts(['B', 'C', 'D']);

  await app.advanceTime(300_000);

  expect(app.getAlertIds()).toEqual(['B', 'C', 'D']);
});

it('keeps the first page when the next one fails', async () => {
  const app = await renderAlertsInPagesOfTwo(['A', 'B', 'C']);
  app.backend.setFailure('serverError', 'alerts');

  await app.loadMore();
  await app.advanceTime(14_000);

  expect(app.getResult().status).toBe('unavailable');
  expect(app.getAlertIds()).toEqual(['A', 'B']);
});
