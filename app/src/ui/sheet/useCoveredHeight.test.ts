import { act, renderHook } from '@testing-library/react-native';
import { useCoveredHeight } from './useCoveredHeight';

function buildLayoutEvent(height: number) {
  return { nativeEvent: { layout: { height } } };
}

it('reports a new height when a footer appears under a sheet at the same snap point', async () => {
  const onHeightChange = jest.fn();
  const { result } = await renderHook(() =>
    useCoveredHeight({ snapPoint: '50%', topInset: 40, onHeightChange }),
  );
  await act(() => result.current.onSheetAreaLayout(buildLayoutEvent(840)));

  await act(() => {
    result.current.onSheetAreaLayout(buildLayoutEvent(760));
    result.current.onFooterLayout(buildLayoutEvent(80));
  });

  expect(onHeightChange.mock.calls).toEqual([[400], [440]]);
});
