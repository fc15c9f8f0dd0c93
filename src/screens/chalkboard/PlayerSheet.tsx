import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { TeamBadge } from '@/components/match/TeamBadge';
import { describeCount } from '@/components/pitch';
import { OptionRow, SectionHeading, Sheet } from '@/components/ui';
import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { usePeriod } from '@/hooks/usePeriod';
import { getLineup, selectEvents, type EventFilter } from '@/stats';
import { getTeam } from '@/utils/teams';

import { selectSubject } from './filters';

const DISC_SIZE = 32;
const GROUPS = ['starters', 'substitutes'] as const;

interface PlayerSheetProps {
  data: MatchData;
  filter: EventFilter;
  /** Called with undefined for the whole team. */
  onSelect: (playerId: string | undefined) => void;
  onClose: () => void;
}

/** Lists the players who have played, each with the number of events that their chalkboard would show. */
export function PlayerSheet({ data, filter, onSelect, onClose }: PlayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { match, players, analysis } = data;
  const { range } = usePeriod(match.id);
  const team = getTeam(match, filter.teamId);
  const colours = useMatchColours(match).getByTeamId(team.id);
  const lineup = getLineup(analysis, players, team.id);
  const describeSubject = (playerId?: string): string =>
    describeCount(selectEvents(analysis, selectSubject(filter, team.id, playerId), range), filter.categories);

  return (
    <Sheet title={team.name} isFlush onClose={onClose}>
      <OptionRow
        title={t('chalkboard.wholeTeam')}
        subtitle={describeSubject()}
        leading={<TeamBadge team={team} colours={colours} size={DISC_SIZE} />}
        isSelected={!filter.playerId}
        onPress={() => onSelect(undefined)}
      />
      {GROUPS.filter((group) => lineup[group].length > 0).map((group) => (
        <View key={group}>
          <View style={styles.heading}>
            <SectionHeading title={t(`chalkboard.players.${group}`)} />
          </View>
          {lineup[group].map(({ player }) => (
            <OptionRow
              key={player.id}
              title={player.name}
              subtitle={describeSubject(player.id)}
              leading={<PlayerDisc shirtNumber={player.shirtNumber} colours={colours} size={DISC_SIZE} />}
              isSelected={player.id === filter.playerId}
              onPress={() => onSelect(player.id)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
