import { fireEvent, screen } from '@testing-library/react-native';
import type { TestApp } from './renderWithRuntime';

const SEARCH_DEBOUNCE_MS = 200;

export async function pressControl(app: TestApp, name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceTime();
}

export async function pressByLabel(app: TestApp, label: string | RegExp) {
  await fireEvent.press(screen.getByLabelText(label));
  await app.advanceTime();
}

export async function typeSearchText(app: TestApp, text: string) {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  await app.advanceTime(SEARCH_DEBOUNCE_MS);
}
