import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { TeamBadge } from '@/components/match/TeamBadge';
import { Icon, SegmentedControl, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useAccess } from '@/hooks/useAccess';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useMatchColours } from '@/hooks/useMatchColours';
import { abbreviateName } from '@/utils/names';
import { findPlayer } from '@/utils/players';

import { selectSubject } from './filters';
import { PlayerSheet } from './PlayerSheet';
import type { FilterProps } from './types';

/** Chooses the team, and then the whole team or one of its players. */
export function SubjectPicker({ data, filter, onFilterChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isUnlocked, requireAccess } = useAccess('chalkboards');
  const isNarrow = useIsNarrow();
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
      <Touchable
        label={t('chalkboard.pickPlayer', { name })}
        hitSlop={2}
        onPress={() => requireAccess(() => setIsSheetOpen(true))}
        style={styles.player}
      >
        {player ? (
          <PlayerDisc shirtNumber={player.shirtNumber} colours={getByTeamId(player.teamId)} size={26} />
        ) : (
          <Icon name="people" size={18} tone="secondaryText" />
        )}
        <Text variant={isNarrow ? 'captionStrong' : 'bodyStrong'} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name={isUnlocked ? 'chevron-down' : 'lock-closed'} size={15} tone="secondaryText" />
      </Touchable>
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

const useStyles = createStyles(({ colours }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  teams: { width: '43%' },
  player: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  name: { flex: 1 },
}));
