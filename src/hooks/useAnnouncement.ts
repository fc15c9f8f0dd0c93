import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

interface AnnouncementOptions {
  /** Leaves out the first message, for content that is already there when its screen opens. */
  isSilentOnMount?: boolean;
}

/** Has the screen reader speak each new `message`. iOS ignores `aria-live`, and `role="alert"` is silent. */
export function useAnnouncement(
  message: string | null | undefined,
  { isSilentOnMount = false }: AnnouncementOptions = {},
): void {
  const lastMessageRef = useRef(isSilentOnMount ? message : undefined);
  useEffect(() => {
    if (message && message !== lastMessageRef.current) AccessibilityInfo.announceForAccessibility(message);
    lastMessageRef.current = message;
  }, [message]);
}
