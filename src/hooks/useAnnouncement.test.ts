import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

function listAnnouncements([firstMessage, ...laterMessages]: (string | null)[], isSilentOnMount = false) {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const { rerender } = renderHook(
    ({ message }: { message?: string | null }) => useAnnouncement(message, { isSilentOnMount }),
    { initialProps: { message: firstMessage } },
  );
  laterMessages.forEach((message) => rerender({ message }));
  return announce.mock.calls.flat();
}

it('announces each new message once', () => {
  expect(listAnnouncements(['Pass', 'Pass', 'Goal'])).toEqual(['Pass', 'Goal']);
});

it('announces a message again after it was cleared', () => {
  expect(listAnnouncements(['Too long', null, 'Too long'])).toEqual(['Too long', 'Too long']);
});

it('leaves out the first message with isSilentOnMount', () => {
  expect(listAnnouncements(['Pass', 'Goal'], true)).toEqual(['Goal']);
});
