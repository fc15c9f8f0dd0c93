import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/config/theme';
import { registerOpenSheet } from '@/context/openSheets';
import { createStyles } from '@/context/ThemeContext';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;
/** The sheet follows vertical drags only. Otherwise, on Android, it takes sideways drags from a row of chips. */
const DRAG_OFFSETS: [number, number] = [-8, 8];

interface SheetProps {
  onClose: () => void;
  /** Adds a heading with a close button. */
  title?: string;
  /** Lets rows reach the edges of the sheet. */
  isFlush?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted, and as tall as its content.
 * The content renders in a portal at the app's root, so a screen's own contexts do not reach it.
 */
export function Sheet({ onClose, title, isFlush = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    const sheet = sheetRef.current;
    isMountedRef.current = true;
    sheet?.present();
    const handleBack = (): boolean => {
      sheet?.dismiss();
      return true;
    };
    const backSubscription =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', handleBack) : undefined;
    return () => {
      isMountedRef.current = false;
      backSubscription?.remove();
    };
  }, []);

  useEffect(registerOpenSheet, []);

  // A tapped alert or a link can open another screen, which the sheet would otherwise cover.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => sheetRef.current?.dismiss()), [navigation]);

  // The library also reports a dismissal after unmounting, when the parent may have opened another sheet.
  const handleDismiss = (): void => {
    if (isMountedRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      activeOffsetY={DRAG_OFFSETS}
      topInset={insets.top + spacing.lg}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          // A flattened view has no native view to receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + spacing.md }}
        >
          {title !== undefined && (
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" size={20} isFilled label={t('common.close')} onPress={onClose} />
            </View>
          )}
          <View style={!isFlush && styles.body}>{children}</View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.55} />;
}

const useStyles = createStyles(({ colours }) => ({
  background: { backgroundColor: colours.surface, borderRadius: radii.lg },
  handle: { width: 36, backgroundColor: colours.neutral },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.ms,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  body: { gap: spacing.ms, paddingHorizontal: spacing.md },
}));
