import { screen } from '@testing-library/react-native';
import { GENT_TO_LOUISE } from '../../dev/fixtures/journeys';
import { saveFavourites } from '../../dev/fixtures/savedData';
import { THEMES } from '../../src/ui';
import { renderPlanner } from '../planner/renderPlanner';
import { pressControl } from '../userActions';
import { chooseSetting, deleteAllData, renderSettings } from './renderSettings';

describe('preferences', () => {
  it('keep the dark appearance after a restart', async () => {
    const app = await renderSettings();

    await chooseSetting(app, 'Appearance', 'Dark');
    await app.restartApp();

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: THEMES.dark.colors.text });
  });

  it('store the walking pace as a speed', async () => {
    const app = await renderSettings();

    await chooseSetting(app, 'Walking pace', 'Slow');

    expect(app.runtime.storage.settings.values.get().walkSpeedMps).toBe(0.8);
  });

  it('switch dimming off', async () => {
    const app = await renderSettings();

    await pressControl(app, /^Dim calculated positions/, 'switch');

    expect(app.runtime.storage.settings.values.get().dimEstimated).toBe(false);
  });

  it('stay unchanged, with an error, when the write fails', async () => {
    const app = await renderSettings();
    app.services.databases.isDiskFull = true;

    await pressControl(app, /^Dim calculated positions/, 'switch');

    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();
  });
});

describe('data sources', () => {
  it('give the time of the last refresh', async () => {
    const app = await renderSettings();

    await app.advanceTime(5000);

    expect(screen.getByText('Last refreshed today at 17:36')).toBeOnTheScreen();
  });

  it('give the date of each data set when online', async () => {
    const app = await renderSettings();

    await pressControl(app, /^Data sources/);

    expect(screen.getByText(/^Source: TEC – Open Data – 2026-03-24/)).toBeOnTheScreen();
  });

  it('link to the portal', async () => {
    const app = await renderSettings();
    await pressControl(app, /^Data sources/);

    await pressControl(app, /Belgian Mobility Company/, 'link');

    expect(app.services.openedUrls).toEqual(['https://data.belgianmobility.io']);
  });
});

it('says on the Privacy page what is sent', async () => {
  const app = await renderSettings();

  await pressControl(app, /^Privacy/);

  expect(screen.getByRole('heading', { name: 'Sent to our server' })).toBeOnTheScreen();
});

describe('deleting all local data', () => {
  it('deletes nothing when it is cancelled', async () => {
    const app = await renderSettings({ seedStorage: saveFavourites });

    await pressControl(app, 'Delete all local data');
    await pressControl(app, 'Cancel');

    expect(app.runtime.storage.favourites.items.get()).toHaveLength(2);
  });

  it('clears the journey in the planner', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE);
    await pressControl(app, 'Map', 'tab');
    await pressControl(app, 'Settings');

    await deleteAllData(app);
    await pressControl(app, 'Back');
    await pressControl(app, 'Plan', 'tab');

    expect(screen.getByLabelText('From: My location')).toBeOnTheScreen();
  });
});
