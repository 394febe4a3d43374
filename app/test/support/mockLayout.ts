import { createElement } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

const SCREEN_WIDTH_POINTS = 390;
const ROW_HEIGHT_POINTS = 60;
const LIST_HEIGHT_POINTS = 30 * ROW_HEIGHT_POINTS;

// Jest has no layout, and LegendList draws no rows and ignores presses until it has measured them.
jest.mocked(View.prototype.measure).mockImplementation(function (this: unknown, onMeasure) {
  const height = this instanceof ScrollView ? LIST_HEIGHT_POINTS : ROW_HEIGHT_POINTS;
  onMeasure(0, 0, SCREEN_WIDTH_POINTS, height, 0, 0);
});

// A scroll view inside a bottom sheet logs a warning when it has no native view tag.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// On Android a sheet's RefreshControl wraps the scroll view, and the preset's mock drops its children and props.
jest.spyOn(RefreshControl.prototype, 'render').mockImplementation(function (this: RefreshControl) {
  return createElement('RCTRefreshControl', this.props);
});
