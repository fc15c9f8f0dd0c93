import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { TeamBadge } from '@/components/match/TeamBadge';
import { Icon, PickerButton, SegmentedControl } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useAccess } from '@/hooks/useAccess';
import { useMatchColours } from '@/hooks/useMatchColours';
import { abbreviateName } from '@/utils/names';
import { findPlayer } from '@/utils/players';

import { selectSubject } from './filters';
import { PlayerSheet } from './PlayerSheet';
import type { FilterProps } from './types';

/** Chooses the team, and then the whole team or one of its players. */
export function SubjectPicker({ data, filter, onFilterChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { isUnlocked, requireAccess } = useAccess('chalkboards');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { getByTeamId } = useMatchColours(data.match);
  const player = findPlayer(data.playersById, filter.playerId);
  const name = player?.name ?? t('chalkboard.wholeTeam');
  const segments = [data.match.homeTeam, data.match.awayTeam].map((team) => ({
    value: team.id,
    label: abbreviateName(team.shortName),
    accessibilityLabel: team.name,
    leading: <TeamBadge team={team} colours={getByTeamId(team.id)} size={13} />,
  }));

  const handleTeamChange = (teamId: string): void => {
    if (teamId !== filter.teamId) onFilterChange(selectSubject(filter, teamId));
  };

  const handlePlayerSelect = (playerId: string | undefined): void => {
    setIsSheetOpen(false);
    onFilterChange(selectSubject(filter, filter.teamId, playerId));
  };

  return (
    <View style={styles.row}>
      <SegmentedControl
        segments={segments}
        value={filter.teamId}
        onChange={handleTeamChange}
        style={styles.teams}
      />
      <PickerButton
        label={t('chalkboard.pickPlayer', { name })}
        value={name}
        leading={
          player ? (
            <PlayerDisc shirtNumber={player.shirtNumber} colours={getByTeamId(player.teamId)} size={26} />
          ) : (
            <Icon name="people" size={18} tone="secondaryText" />
          )
        }
        isLocked={!isUnlocked}
        onPress={() => requireAccess(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && isUnlocked && (
        <PlayerSheet
          data={data}
          filter={filter}
          onSelect={handlePlayerSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  teams: { width: '43%' },
});
