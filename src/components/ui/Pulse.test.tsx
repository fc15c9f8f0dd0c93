import { useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Pulse } from './Pulse';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function renderStyle(isFocused: boolean) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  render(<Pulse />);
  return StyleSheet.flatten(screen.UNSAFE_getByType(Animated.View).props.style);
}

it('animates on the focused screen', () => {
  expect(renderStyle(true)).toHaveProperty('animationName');
});

it('does not animate on a covered screen', () => {
  expect(renderStyle(false)).not.toHaveProperty('animationName');
});
