import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Player } from '@/api/generated';
import { PlayerDisc } from '@/components/match/PlayerDisc';
import { findPlayerName } from '@/components/timeline/markerDescriptions';
import type { Marker } from '@/components/timeline/markers';
import { Icon, Text, Touchable } from '@/components/ui';
import { spacing, type Colours } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { findPlayer, getPlayerName } from '@/utils/players';
import type { TeamColours } from '@/utils/teamColours';
import { getTeam } from '@/utils/teams';

interface MarkerPlayersProps {
  data: MatchData;
  marker: Marker;
  /** Makes the two rows of a substitution links. */
  onOpenPlayer?: (playerId: string) => void;
}

/** The player of an event, or both players of a substitution. */
export function MarkerPlayers({ data, marker, onOpenPlayer }: MarkerPlayersProps): ReactElement {
  const { t } = useTranslation();
  const { match, playersById } = data;
  const { event, kind, goal } = marker;
  const colours = useMatchColours(match).getByTeamId(event.teamId);
  const player = findPlayer(playersById, event.playerId);

  if (kind === 'substitution') {
    const rowProps = { colours, onPress: onOpenPlayer };
    const enteringPlayer = findPlayer(playersById, event.relatedPlayerId);
    return (
      <>
        <PlayerRow
          {...rowProps}
          player={enteringPlayer}
          detail={t('timeline.marker.comesOn')}
          tone="primary"
        />
        <PlayerRow {...rowProps} player={player} detail={t('timeline.marker.goesOff')} tone="danger" />
      </>
    );
  }
  const detail = goal?.assist
    ? t('timeline.marker.assist', { player: findPlayerName(data, goal.assist.playerId) })
    : getTeam(match, event.teamId).name;
  return <PlayerRow player={player} colours={colours} detail={detail} />;
}

interface PlayerRowProps {
  player: Player | undefined;
  colours: TeamColours;
  detail: string;
  tone?: keyof Colours;
  onPress?: (playerId: string) => void;
}

function PlayerRow({
  player,
  colours,
  detail,
  tone = 'secondaryText',
  onPress,
}: PlayerRowProps): ReactElement {
  const content = (
    <>
      <PlayerDisc shirtNumber={player?.shirtNumber} colours={colours} size={40} />
      <View style={styles.labels}>
        <Text variant="subheading" numberOfLines={2}>
          {getPlayerName(player)}
        </Text>
        <Text variant="caption" tone={tone} numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </>
  );
  if (!player || !onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={`${player.name}, ${detail}`} onPress={() => onPress(player.id)} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={17} tone="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  labels: { flex: 1 },
});
