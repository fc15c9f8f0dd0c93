import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

const NARROW_CONTENT_WIDTH = 640;

/** The background of a screen, clear of the side insets. Its header handles the top inset. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>{children}</View>
  );
}

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Set when no bar lies between the content and the home indicator. */
  hasBottomInset?: boolean;
  /** Centres one readable column on a tablet. */
  isNarrow?: boolean;
}

/** Scrolling content with the screen gutter and even gaps. */
export function ScreenScrollView({
  hasBottomInset = false,
  isNarrow = false,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isNarrow && styles.narrow,
        hasBottomInset && { paddingBottom: insets.bottom + spacing.md },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** A bar pinned under the content, above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.ms) }]}>{children}</View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.ms },
  narrow: { width: '100%', maxWidth: NARROW_CONTENT_WIDTH, alignSelf: 'center' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.ms,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
