import { Dimensions, ScrollView, View } from 'react-native';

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

/**
 * React Native's Jest views never report a size or a scroll position. A virtualized list needs both to choose its
 * rows, to report their viewability and to reach its ends. Here a scroll view fills the window, and any other view is
 * ROW_HEIGHT high.
 */
export function simulateNativeLayout() {
  Object.assign(View.prototype, { measure: (callback) => callback(0, 0, width, ROW_HEIGHT, 0, 0) });
  Object.assign(ScrollView.prototype, {
    measure: (callback) => callback(0, 0, width, height, 0, 0),
    scrollTo({ y = 0 }) {
      queueMicrotask(() => this.props.onScroll?.(buildScrollEvent(y)));
    },
  });
}
