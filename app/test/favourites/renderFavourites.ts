import { fireEvent, screen } from '@testing-library/react-native';
import { saveFavourites } from '../../dev/fixtures/savedData';
import { renderTab } from '../renderApp';
import type { RenderOptions, TestApp } from '../renderWithRuntime';
import { pressControl } from '../userActions';

const MENU_LABEL_PREFIX = 'Options for ';

/** By default the list holds the stops "Work" and "Pool", and the route "Home". */
export function renderFavourites(options: RenderOptions = {}) {
  return renderTab('Favourites', { seedStorage: saveFavourites, ...options });
}

export function getCardTitles(): string[] {
  return screen
    .queryAllByLabelText(MENU_LABEL_PREFIX, { exact: false })
    .map(({ props }) => props.accessibilityLabel.slice(MENU_LABEL_PREFIX.length));
}

export async function chooseMenuAction(app: TestApp, cardTitle: string, actionLabel: string) {
  await pressControl(app, MENU_LABEL_PREFIX + cardTitle);
  await pressControl(app, actionLabel);
}

/** Jest cannot swipe; the browser flows do. */
export async function runAccessibilityAction(app: TestApp, cardLabel: string | RegExp, actionName: string) {
  await fireEvent(screen.getByRole('button', { name: cardLabel }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await app.advanceTime();
}

export async function renameCard(app: TestApp, title: string, text: string) {
  await chooseMenuAction(app, title, 'Rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), text);
  await pressControl(app, 'Save');
}
