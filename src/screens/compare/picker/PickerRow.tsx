import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardSegment, ListRow, OptionRow, SectionHeading } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useMatchColours } from '@/hooks/useMatchColours';
import { joinDetails } from '@/utils/joinDetails';
import { formatMatchTitle } from '@/utils/matchStatus';

import type { Side } from '../comparison';
import { SubjectEmblem } from '../SubjectEmblem';
import type { PickerItem } from './pickerItems';

interface PickerRowProps {
  item: PickerItem;
  selectedSide: Side;
  onSelect: (side: Side) => void;
  onOpenLineup: (matchId: string) => void;
}

export function PickerRow({ item, selectedSide, onSelect, onOpenLineup }: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const { match } = item;
  const colours = useMatchColours(match);
  const date = format(match.kickoffUtc, 'd MMM yyyy');

  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionHeading title={formatMatchTitle(match)} detail={date} />
      </View>
    );
  }
  if (item.type === 'lineup') {
    return (
      <Card style={styles.lineup}>
        <ListRow
          icon="people-outline"
          title={formatMatchTitle(match)}
          subtitle={joinDetails([match.competition.name, date])}
          onPress={() => onOpenLineup(match.id)}
        />
      </Card>
    );
  }
  const { team, player } = item;
  const subjectId = player?.id ?? team.id;
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <OptionRow
        title={player?.name ?? team.name}
        subtitle={
          player &&
          joinDetails([
            team.shortName,
            t(`players.position.${player.position}`),
            !player.isStarter && t('compare.picker.substitute'),
          ])
        }
        leading={
          <SubjectEmblem
            subject={{ team, player, playerId: player?.id, colours: colours.getByTeamId(team.id) }}
            size={30}
          />
        }
        isSelected={selectedSide.matchId === match.id && selectedSide.subjectId === subjectId}
        onPress={() => onSelect({ matchId: match.id, subjectId })}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  lineup: { marginTop: spacing.sm },
});
