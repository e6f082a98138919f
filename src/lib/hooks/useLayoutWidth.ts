import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Used until the first layout pass. */
const INITIAL_WIDTH = 240;

export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  // A hidden screen reports width 0.
  return [width, event => setWidth(event.nativeEvent.layout.width || width)];
}
