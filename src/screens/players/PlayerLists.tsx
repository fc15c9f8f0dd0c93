import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, EmptyState, InfoButton, SegmentedControl, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { rankPlayers, type RangeAggregate } from '@/stats';
import { getTeam } from '@/utils/teams';

import { LineupList } from './LineupList';
import { PlayerRow } from './PlayerRow';

const LISTS = ['lineup', 'top'] as const;

interface PlayerListsProps {
  data: MatchData;
  teamId: string;
  aggregate: RangeAggregate;
  onPressPlayer: (playerId: string) => void;
}

/** Switches between one team's lineup and the top players of both teams. */
export function PlayerLists({ data, teamId, aggregate, onPressPlayer }: PlayerListsProps): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('lineup');
  const colours = useMatchColours(data.match);
  const rankedPlayers = rankPlayers(aggregate, data.players);
  const topScore = rankedPlayers[0]?.figures.influenceScore ?? 0;
  return (
    <>
      <View style={styles.header}>
        <SegmentedControl
          segments={LISTS.map((value) => ({ value, label: t(`players.list.${value}`) }))}
          value={list}
          onChange={setList}
          style={styles.switch}
        />
        <View style={styles.columnTitle}>
          <Text variant="overline" tone="secondaryText" maxFontSizeMultiplier={1.1}>
            {t('players.influence.title')}
          </Text>
          <InfoButton title={t('players.influence.title')} explanation={t('players.influence.explanation')} />
        </View>
      </View>
      {list === 'lineup' ? (
        <LineupList
          data={data}
          teamId={teamId}
          aggregate={aggregate}
          topScore={topScore}
          onPressPlayer={onPressPlayer}
        />
      ) : (
        <Card isDivided>
          {rankedPlayers.length === 0 && (
            <EmptyState
              icon="people-outline"
              title={t('players.noActions.title')}
              help={t('players.noActions.help')}
            />
          )}
          {rankedPlayers.map(({ player, figures }, index) => (
            <PlayerRow
              key={player.id}
              player={player}
              figures={figures}
              colours={colours.getByTeamId(player.teamId)}
              topScore={topScore}
              ranking={{ rank: index + 1, teamName: getTeam(data.match, player.teamId).shortName }}
              onPress={onPressPlayer}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  switch: { flexBasis: 216, flexShrink: 1 },
  columnTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.xs },
});
