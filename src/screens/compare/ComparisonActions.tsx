import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/config/theme';
import { showToast } from '@/context/toast';
import { useSavedComparisonActions } from '@/hooks/useSavedComparisons';
import type { ShareSide } from '@/navigation/shareSubject';
import type { MinuteRange } from '@/stats';

import { toSavedSelection, type Comparison } from './comparison';
import { MAX_NAME_LENGTH, NameDialog } from './NameDialog';
import type { Subject } from './subjects';
import type { Subjects } from './useSubjects';

function toShareSide({ data, team, playerId }: Subject): ShareSide {
  return { matchId: data.match.id, teamId: team.id, playerId };
}

interface ComparisonActionsProps {
  comparison: Comparison;
  subjects: Subjects;
  /** A function, so that a period drag does not re-render the buttons. */
  getRange: () => MinuteRange;
}

export const ComparisonActions = memo(function ComparisonActions({
  comparison,
  subjects: { left, right },
  getRange,
}: ComparisonActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveRecord } = useSavedComparisonActions();
  const [isNaming, setIsNaming] = useState(false);
  const suggestedName = t('common.fixture', { home: left.name, away: right.name });

  const saveComparison = async (name: string): Promise<boolean> => {
    const createdAt = new Date().toISOString();
    const isSaved = await saveRecord({
      id: randomUUID(),
      name,
      createdAt,
      ...toSavedSelection(comparison, getRange()),
    });
    if (isSaved) showToast({ kind: 'success', message: t('compare.saved') });
    return isSaved;
  };

  const shareComparison = (): void =>
    navigation.navigate('Share', {
      subject: {
        kind: 'comparison',
        left: toShareSide(left),
        right: toShareSide(right),
        categories: comparison.categories,
        range: getRange(),
      },
    });

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="bookmark-outline"
        label={t('compare.save')}
        onPress={() => setIsNaming(true)}
        style={styles.button}
      />
      <Button icon="share-outline" label={t('share.title')} onPress={shareComparison} style={styles.button} />
      {isNaming && (
        <NameDialog
          title={t('compare.name.saveTitle')}
          initialName={[...suggestedName].slice(0, MAX_NAME_LENGTH).join('')}
          onSave={saveComparison}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, button: { flex: 1 } });
