import { fireEvent, screen } from '@testing-library/react-native';
import { getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { saveMaxFavourites } from '../../dev/fixtures/savedData';
import { buildStop, STOPS } from '../../dev/fixtures/stops';
import { buildDeparture } from '../../dev/fixtures/tripBuilders';
import type { TestApp } from '../renderWithRuntime';
import { pressControl, typeSearchText } from '../userActions';
import { chooseMenuAction, getCardTitles, renameCard, renderFavourites } from './renderFavourites';

function renderOneStop() {
  return renderFavourites({ seedStorage: ({ favourites }) => favourites.addItem(STOPS.central, 'Work') });
}

function getStoredLabels(app: TestApp) {
  return app.runtime.storage.favourites.items.get().map(({ label }) => label);
}

function getRequestedStopIds(app: TestApp) {
  return app.backend
    .getRequests('departures')
    .map(({ pathname }) => decodeURIComponent(pathname.split('/')[2]));
}

async function addStop(app: TestApp, searchText: string, resultName: RegExp) {
  await pressControl(app, 'Add a favourite stop');
  await typeSearchText(app, searchText);
  await pressControl(app, resultName);
}

describe('departures', () => {
  it('follow the filter that is chosen in the menu', async () => {
    const app = await renderOneStop();

    await chooseMenuAction(app, 'Work', 'Filter departures');
    await pressControl(app, 'Train', 'radio');
    await pressControl(app, 'Done');

    expect(screen.getByText('Oostende')).toBeOnTheScreen();
    expect(screen.queryByText('Herrmann-Debroux')).toBeNull();
  });

  it('give the next one when none leaves within 90 minutes', async () => {
    await renderFavourites({
      data: { departures: [buildDeparture({ scheduledTime: getFixtureTime('29:12') })] },
    });

    expect(screen.getByText('Next departure: tomorrow 05:12')).toBeOnTheScreen();
  });

  it('stay with their time after the retries have failed', async () => {
    const app = await renderOneStop();

    app.backend.setFailure('serverError');
    await app.advanceTime(20_000 + 14_000);

    expect(screen.getByText('Live data unavailable · as of 17:36')).toBeOnTheScreen();
  });

  it('are not polled for a card that has left the screen', async () => {
    const app = await renderFavourites();
    const list = screen.getByTestId('favourite-list');
    // Under Jest the section header and each card are 60 points high.
    await fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } });
    await fireEvent.scroll(list, {
      nativeEvent: { contentOffset: { x: 0, y: 150 }, contentSize: { width: 390, height: 300 } },
    });
    await app.advanceTime(1000);
    app.backend.requests.length = 0;

    await app.advanceTime(20_000);

    expect(getRequestedStopIds(app)).toEqual([STOPS.royale.id]);
  });
});

describe('after a new timetable', () => {
  it('opens a favourite whose stop id has changed', async () => {
    const app = await renderFavourites({
      seedStorage: ({ favourites }) =>
        favourites.addItem({ ...STOPS.poelaert, id: 'stib:previous-id' }, 'Court'),
    });

    await pressControl(app, 'Court, Poelaert');

    expect(screen.getByRole('heading', { name: 'Poelaert' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Tram 92, .*Fort-Jaco.*\+2 min/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove from favourites')).toBeOnTheScreen();
  });

  it('says that a stop without a successor no longer exists', async () => {
    const removedStop = buildStop({ id: 'tec:removed', localName: 'Spa Casino', lat: 50.492, lon: 5.864 });

    await renderFavourites({ seedStorage: ({ favourites }) => favourites.addItem(removedStop) });

    expect(screen.getByText('This stop no longer exists')).toBeOnTheScreen();
  });
});

describe('labels', () => {
  it('are kept after a restart', async () => {
    const app = await renderOneStop();

    await renameCard(app, 'Work', 'Office');
    await app.restartApp();

    expect(getCardTitles()).toContain('Office');
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ])('are refused for "%s"', async (text, expectedMessage) => {
    const app = await renderOneStop();

    await renameCard(app, 'Work', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getStoredLabels(app)).toEqual(['Work']);
  });

  it('stay in the field when the write fails', async () => {
    const app = await renderOneStop();
    app.services.databases.isDiskFull = true;

    await renameCard(app, 'Work', 'Office');

    expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Office')).toBeOnTheScreen();
  });

  it('follow the language until the rider chooses one', async () => {
    await renderFavourites({
      systemLanguage: 'nl',
      seedStorage: ({ favourites }) => favourites.addItem(STOPS.central, 'Bruxelles-Central'),
    });

    expect(screen.getByRole('button', { name: 'Brussel-Centraal' })).toBeOnTheScreen();
  });
});

describe('editing the list', () => {
  it('moves a stop up', async () => {
    const app = await renderFavourites();

    await chooseMenuAction(app, 'Pool', 'Move up');

    expect(getStoredLabels(app)).toEqual(['Pool', 'Work']);
  });

  it('restores a deleted stop at its index with Undo', async () => {
    const app = await renderFavourites();

    await chooseMenuAction(app, 'Work', 'Delete');
    await pressControl(app, 'Undo');

    expect(getStoredLabels(app)).toEqual(['Work', 'Pool']);
  });

  it('adds the stop that was chosen in Search', async () => {
    const app = await renderFavourites();

    await addStop(app, 'flagey', /^Flagey/);

    expect(getCardTitles()).toContain('Flagey');
  });

  it('rejects a stop that is already a favourite', async () => {
    const app = await renderFavourites();

    await addStop(app, 'pool', /^Pool/);

    expect(screen.getByText('Royale / Koning is already in your favourites.')).toBeOnTheScreen();
  });

  it('names the limit instead of opening Search when the list is full', async () => {
    const app = await renderFavourites({ seedStorage: saveMaxFavourites, isOnline: false });

    await pressControl(app, 'Add a favourite stop');

    expect(screen.getByText('You can keep 50 favourites. Delete one first.')).toBeOnTheScreen();
  });
});
