import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
  TextField,
} from '@/components/ui';
import { spacing } from '@/config/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMatch } from '@/hooks/useMatch';
import { useMatchSearch } from '@/hooks/useMatchSearch';

import type { ComparisonKind, Side } from '../comparison';
import { buildPickerItems } from './pickerItems';
import { PickerRow } from './PickerRow';

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 60;

interface SidePickerProps {
  kind: ComparisonKind;
  selectedSide: Side;
  /** The match whose teams or players are listed first. */
  firstMatchId: string;
  onSelect: (side: Side) => void;
  onClose: () => void;
}

/** A searchable list of the teams or players of any match. */
export function SidePicker({
  kind,
  selectedSide,
  firstMatchId,
  onSelect,
  onClose,
}: SidePickerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [lineupMatchId, setLineupMatchId] = useState(firstMatchId);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText, SEARCH_DELAY_MS);
  const lineupQuery = useMatch(lineupMatchId, { isLive: false });
  const searchQuery = useMatchSearch(searchText);
  const items = buildPickerItems({
    kind,
    searchText,
    firstMatch: lineupQuery.data,
    searchResults: searchQuery.data ?? [],
  });

  const openLineup = (matchId: string): void => {
    setLineupMatchId(matchId);
    setTypedText('');
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Screen>
        <KeyboardAvoidingView behavior="padding" style={[styles.content, { paddingTop: insets.top }]}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {t(`compare.picker.title.${kind}`)}
            </Text>
            <IconButton icon="close" size={20} isFilled label={t('common.close')} onPress={onClose} />
          </View>
          <TextField
            label={t(`compare.picker.search.${kind}`)}
            placeholder={t(`compare.picker.search.${kind}`)}
            isLabelHidden
            icon="search"
            value={typedText}
            onChangeText={setTypedText}
            maxLength={MAX_SEARCH_LENGTH}
            autoCorrect={false}
            returnKeyType="search"
          />
          <FlashList
            key={`${lineupMatchId} ${searchText}`}
            data={items}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            renderItem={({ item }) => (
              <PickerRow
                item={item}
                selectedSide={selectedSide}
                onSelect={onSelect}
                onOpenLineup={openLineup}
              />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
            ListFooterComponent={
              <QueryState
                query={searchQuery}
                skeleton={
                  <Skeleton style={styles.skeleton}>
                    <SkeletonRows rowCount={2} />
                  </Skeleton>
                }
              >
                {() =>
                  items.length === 0 && (
                    <EmptyState
                      icon="search-outline"
                      title={t('compare.picker.none.title')}
                      help={t(isOffline ? 'compare.picker.none.offlineHelp' : 'compare.picker.none.help')}
                    />
                  )
                }
              </QueryState>
            }
          />
        </KeyboardAvoidingView>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm },
  title: { flex: 1 },
  skeleton: { paddingHorizontal: 0 },
});
