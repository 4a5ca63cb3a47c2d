import { Dimensions, ScrollView } from 'react-native';

export const ROW_HEIGHT = 80;

const { width, height } = Dimensions.get('window');

/** Without contentHeight, the content ends at the bottom of the viewport. */
export function buildScrollEvent(offset: number, contentHeight = offset + height) {
  return {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width, height: contentHeight },
      layoutMeasurement: { width, height },
    },
  };
}

// React Native's Jest views never report a size or a scroll position. A virtualized list needs both to choose its
// rows, to report their viewability and to reach its ends.

/** The option of render that provides the ref of a view. Every view is ROW_HEIGHT high. */
export function createNodeMock() {
  return { measure: (callback) => callback(0, 0, width, ROW_HEIGHT, 0, 0) };
}

/** Makes every scroll view fill the window and report its position. */
export function simulateScrollViews() {
  Object.assign(ScrollView.prototype, {
    measure: (callback) => callback(0, 0, width, height, 0, 0),
    scrollTo({ x = 0, y = 0 }) {
      const nativeEvent = { ...buildScrollEvent(y).nativeEvent, contentOffset: { x, y } };
      queueMicrotask(() => this.props.onScroll?.({ nativeEvent }));
    },
  });
}
