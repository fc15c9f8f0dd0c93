import { getHint } from './hints';

test.each([
  ['a tablet in landscape', { width: 1180, height: 820 }, false, undefined],
  ['a tablet in landscape whose lock was refused', { width: 1180, height: 820 }, true, undefined],
  ['a tablet in portrait', { width: 820, height: 1180 }, false, 'rotate'],
  ['a tablet in portrait whose lock was refused', { width: 820, height: 1180 }, true, 'rotationLocked'],
  ['a phone in portrait', { width: 390, height: 844 }, false, 'phone'],
  ['a phone in landscape', { width: 844, height: 390 }, false, 'phone'],
])('the hint for %s', (_, windowSize, isLockRefused, expected) => {
  expect(getHint(windowSize, isLockRefused)).toBe(expected);
});
