import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

/** Only horizontal movement follows the finger, so the page still scrolls. */
const ACTIVATION_DISTANCE = 6;

interface ChartTouchAreaProps {
  label: string;
  valueText: string;
  onTouch: (x: number) => void;
  /** A screen reader's swipe up (1) or down (-1). */
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

export function ChartTouchArea({
  label,
  valueText,
  onTouch,
  onStep,
  children,
}: ChartTouchAreaProps): ReactElement {
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(({x}) => onTouch(x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(ACTIVATION_DISTANCE)
      .onEnd(({x}) => onTouch(x)),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }>
        {children}
      </View>
    </GestureDetector>
  );
}
