import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Figure, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { pitchColours, radii, spacing } from '@/config/theme';
import { useAccess } from '@/hooks/useAccess';
import type { SavedComparison } from '@/hooks/useSavedComparisons';
import { i18n } from '@/i18n';
import { MAX_RANGE_MINUTE, selectEvents, type EventCategory, type MinuteRange } from '@/stats';
import { describeRange } from '@/utils/formatRange';
import { joinDetails } from '@/utils/joinDetails';
import { formatMatchTitle } from '@/utils/matchStatus';

import { describeCategories } from '../CategoryPicker';
import { fromSavedSelection } from '../comparison';
import { SubjectBoard } from '../SubjectBoard';
import { SubjectEmblem } from '../SubjectEmblem';
import { buildFilter } from '../subjects';
import { getLastMinute, useSubjects, type ColouredSubject, type Subjects } from '../useSubjects';

function describeScope(subjects: Subjects | undefined, range: MinuteRange): string {
  const lastMinute = subjects ? getLastMinute(subjects) : MAX_RANGE_MINUTE;
  const period = describeRange(range, lastMinute);
  if (!subjects) return period;
  const { match } = subjects.left.data;
  return joinDetails([
    match.id === subjects.right.data.match.id ? formatMatchTitle(match) : i18n.t('compare.twoMatches'),
    period,
  ]);
}

export function SavedComparisonCard({
  saved,
  onOpenMenu,
}: {
  saved: SavedComparison;
  onOpenMenu: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isUnlocked, requireAccess } = useAccess('compare');
  const { comparison, range } = fromSavedSelection(saved);
  const subjects = useSubjects(comparison, { isLive: false }).data;
  const details = joinDetails([describeCategories(comparison.categories), describeScope(subjects, range)]);
  const label = `${saved.name}, ${details}`;
  return (
    <Card>
      <Touchable
        label={isUnlocked ? label : t('subscribe.lockedLabel', { label })}
        onPress={() =>
          requireAccess(() => navigation.navigate('SavedComparison', { comparisonId: saved.id }))
        }
        style={styles.content}
      >
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {saved.name}
          </Text>
          <Text variant="small" tone="secondaryText" numberOfLines={1}>
            {details}
          </Text>
        </View>
        <View style={styles.sides}>
          <Thumbnail
            subject={subjects?.left}
            categories={comparison.categories}
            range={range}
            isLocked={!isUnlocked}
          />
          <Thumbnail
            subject={subjects?.right}
            categories={comparison.categories}
            range={range}
            isLocked={!isUnlocked}
          />
        </View>
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          tone="secondaryText"
          label={t('compare.menu', { name: saved.name })}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

interface ThumbnailProps {
  /** Undefined until the match has loaded. */
  subject: ColouredSubject | undefined;
  categories: EventCategory[];
  range: MinuteRange;
  isLocked: boolean;
}

function Thumbnail({ subject, categories, range, isLocked }: ThumbnailProps): ReactElement {
  const events =
    subject && !isLocked
      ? selectEvents(subject.data.analysis, buildFilter(subject, categories), range)
      : undefined;
  return (
    <View aria-hidden style={styles.side}>
      <View style={styles.board}>
        <SubjectBoard
          name={subject?.name ?? ''}
          events={events ?? []}
          categories={categories}
          view="horizontal"
        />
        {isLocked && (
          <View style={[StyleSheet.absoluteFill, styles.lock]}>
            <Icon name="lock-closed" colour={pitchColours.label} />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        {subject && <SubjectEmblem subject={subject} size={20} />}
        <Text variant="captionMedium" numberOfLines={1} style={styles.name}>
          {subject?.name}
        </Text>
        <Figure size={17}>{events?.length}</Figure>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.ms, paddingBottom: spacing.sm },
  heading: { marginRight: spacing.xl },
  menu: { position: 'absolute', top: 6, right: 2 },
  sides: { flexDirection: 'row', gap: spacing.ms },
  side: { flex: 1, gap: 6 },
  board: { borderRadius: radii.xs, overflow: 'hidden' },
  lock: { alignItems: 'center', justifyContent: 'center' },
  caption: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
});
