import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { DeviceEventEmitter, Platform } from 'react-native';
import { getFixtureSec, getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { createI18n } from '../i18n/createI18n';
import {
  Dialog,
  ErrorBoundary,
  findCountdownMin,
  getTimeDisplay,
  LineBadge,
  LiveTime,
  OverlayProvider,
  Text,
  ThemeContext,
  THEMES,
  WheelPicker,
} from '.';

function renderThemed(element: ReactElement, theme = THEMES.light) {
  return render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeContext value={theme}>
        <OverlayProvider>{element}</OverlayProvider>
      </ThemeContext>
    </I18nextProvider>,
  );
}

describe.each([
  { color: '#FFFFFF', theme: THEMES.light, expectedTextColor: '#000000' },
  { color: '#101010', theme: THEMES.dark, expectedTextColor: '#FFFFFF' },
])('LineBadge in $color on the $theme.name theme', ({ color, theme, expectedTextColor }) => {
  beforeEach(() => renderThemed(<LineBadge route={{ mode: 'bus', shortName: '12', color }} />, theme));

  it('has an outline', () => {
    expect(screen.getByLabelText('Bus 12')).toHaveStyle({ borderColor: theme.colors.muted });
  });

  it('has contrasting text', () => {
    expect(screen.getByText('12')).toHaveStyle({ color: expectedTextColor });
  });
});

describe('LiveTime', () => {
  it.each([
    { delaySec: 19 * 60, status: 'live', expected: ['16:54', '17:13', '+19 min'] },
    { delaySec: -30, status: 'live', expected: ['16:54', '16:53', '−1 min'] },
    { delaySec: 29, status: 'live', expected: ['16:54', 'On time'] },
    { delaySec: null, status: 'scheduled', expected: ['16:54', 'scheduled'] },
    { delaySec: 120, status: 'skipped', expected: ['16:54', 'Cancelled'] },
  ])(
    'shows $expected for a $status time with a delay of $delaySec s',
    async ({ delaySec, status, expected }) => {
      await renderThemed(<LiveTime time={getTimeDisplay(getFixtureTime('16:54'), delaySec, status)} />);

      expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(expected);
    },
  );
});

describe('Countdown', () => {
  it.each([
    { time: '10:00', expected: 0 },
    { time: '10:59', expected: 59 },
    { time: '11:00', expected: undefined },
  ])('counts $expected minutes from 10:00:40 to $time', ({ time, expected }) => {
    expect(findCountdownMin(getFixtureSec(time), getFixtureSec('10:00:40'))).toBe(expected);
  });
});

describe('WheelPicker', () => {
  it('selects the option at which scrolling stops', async () => {
    const onChange = jest.fn();
    const options = ['08', '09', '10'].map((value) => ({ value, label: value }));
    await renderThemed(<WheelPicker label="Hour" options={options} value="08" onChange={onChange} />);
    const [scrollView] = screen.getByLabelText('Hour').children;

    await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 48 } } });
    await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 96 } } });
    jest.runOnlyPendingTimers();

    expect(onChange.mock.calls).toEqual([['10']]);
  });
});

describe('Dialog', () => {
  it('hides the screen behind it from screen readers', async () => {
    await renderThemed(
      <>
        <Text>Screen</Text>
        <Dialog
          title="Delete?"
          confirmAction={{ label: 'Delete', onPress: jest.fn() }}
          onCancel={jest.fn()}
        />
      </>,
    );

    expect(screen.getByText('Delete?')).toBeOnTheScreen();
    expect(screen.queryByText('Screen')).not.toBeOnTheScreen();
  });

  it('is cancelled by the back button, which only Android has', async () => {
    const onCancel = jest.fn();
    await renderThemed(
      <Dialog title="Delete?" confirmAction={{ label: 'Delete', onPress: jest.fn() }} onCancel={onCancel} />,
    );

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(onCancel).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });
});

describe('ErrorBoundary', () => {
  it('mounts its children again from its error state', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const Content = jest.fn((): ReactElement => {
      throw new Error('render failed');
    });
    await renderThemed(
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>,
    );
    Content.mockReturnValue(<Text>Recovered</Text>);

    await fireEvent.press(screen.getByText('Try again'));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
