import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

type RangeControl = 'timeline' | 'period-bar';

/** The library's `TouchEventType.TOUCHES_MOVE`, which it does not export. */
const TOUCHES_MOVE = 2;

export async function layOutView(testId: string, width: number) {
  const layout = { x: 0, y: 0, width, height: 200 };
  fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout } });
}

export function dragRange(control: RangeControl, fromX: number, ...moveXs: number[]) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`${control}-pan`), [
      { state: State.BEGAN, x: fromX },
      { state: State.ACTIVE, x: fromX },
      ...moveXs.map((x) => ({ state: State.ACTIVE, x, numberOfPointers: 1 })),
      { state: State.END, x: moveXs.at(-1) },
    ]),
  );
}

export function pinchRange(control: RangeControl, firstX: number, secondX: number) {
  const touchMove = {
    state: State.ACTIVE,
    eventType: TOUCHES_MOVE,
    allTouches: [{ x: firstX }, { x: secondX }],
  };
  act(() =>
    fireGestureHandler(getByGestureTestId(`${control}-pinch`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      touchMove,
      { state: State.END },
    ]),
  );
}

export function tapTimeline(x: number, y: number) {
  act(() => fireGestureHandler(getByGestureTestId('timeline-tap'), [{ state: State.ACTIVE, x, y }]));
}
