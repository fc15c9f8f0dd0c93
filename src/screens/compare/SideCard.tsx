import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeCount } from '@/components/pitch';
import { Card, Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { selectEvents, type EventCategory, type MinuteRange } from '@/stats';
import { joinDetails } from '@/utils/joinDetails';
import { abbreviateName, getSurname } from '@/utils/names';

import { SubjectBoard } from './SubjectBoard';
import { SubjectEmblem } from './SubjectEmblem';
import { buildFilter } from './subjects';
import type { ColouredSubject } from './useSubjects';

interface SideCardProps {
  subject: ColouredSubject;
  categories: EventCategory[];
  range: MinuteRange;
  /** The match whose hub is open, if any. */
  hubMatchId?: string;
  onChoose: () => void;
}

const SideHeader = memo(function SideHeader({
  subject,
  hubMatchId,
  onChoose,
}: Omit<SideCardProps, 'categories' | 'range'>): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { match } = subject.data;
  const details = joinDetails(
    match.id === hubMatchId
      ? [subject.player && !isNarrow && abbreviateName(subject.team.shortName), t('compare.thisMatch')]
      : [
          t('compare.against', { team: abbreviateName(subject.opponent.shortName) }),
          format(match.kickoffUtc, 'd MMM yy'),
        ],
  );
  return (
    <Touchable
      label={t('compare.change', { name: subject.name, details })}
      pressEffect="highlight"
      onPress={onChoose}
      style={styles.header}
    >
      <SubjectEmblem subject={subject} size={isNarrow ? 24 : 28} />
      <View style={styles.labels}>
        <Text variant="captionStrong" numberOfLines={1}>
          {isNarrow && subject.player ? getSurname(subject.name) : subject.name}
        </Text>
        <Text variant="small" tone="secondaryText" numberOfLines={1}>
          {details}
        </Text>
      </View>
      <Icon name="chevron-down" size={15} tone="secondaryText" />
    </Touchable>
  );
});

/** One side's name, which opens the picker, over its chalkboard, which opens full screen. */
export function SideCard({ subject, categories, range, hubMatchId, onChoose }: SideCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { match, analysis } = subject.data;
  const filter = buildFilter(subject, categories);
  const events = selectEvents(analysis, filter, range);
  const handleChoose = useLatestCallback(onChoose);
  return (
    <Card style={styles.card}>
      <SideHeader subject={subject} hubMatchId={hubMatchId} onChoose={handleChoose} />
      <Touchable
        label={t('compare.expand', { name: subject.name, events: describeCount(events, categories) })}
        onPress={() => navigation.navigate('PitchZoom', { matchId: match.id, filter, range })}
      >
        <SubjectBoard name={subject.name} events={events} categories={categories} view="vertical" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  header: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  labels: { flex: 1 },
});
