import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@/api/generated';
import { listScorers } from '@/components/match/listScorers';
import { TeamBadge } from '@/components/match/TeamBadge';
import { Card } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { useMatchStatus } from '@/hooks/useMatchStatus';
import { formatMatchTitle } from '@/utils/matchStatus';

import { hasLongTeamName, useLayout } from '../layout';
import { ScaledFigure, ScaledText } from '../ScaledText';

export function ScorePanel({ data }: { data: MatchData }): ReactElement {
  const { t } = useTranslation();
  const { match } = data;
  const { scale, isPortrait } = useLayout();
  const { kind, label } = useMatchStatus(match);
  const score = (
    <View style={styles.centre}>
      <ScaledFigure role="heading" aria-label={formatMatchTitle(match)} size={isPortrait ? 260 : 210}>
        {match.homeScore} – {match.awayScore}
      </ScaledFigure>
      <ScaledText
        size={30}
        variant="overline"
        tone={kind === 'running' || kind === 'interval' ? 'primary' : 'tintedText'}
      >
        {kind === 'running' ? t('common.status.live') : label}
      </ScaledText>
    </View>
  );
  return (
    <Card style={[styles.card, { padding: 20 * scale, gap: 60 * scale }]}>
      {isPortrait && score}
      <View style={styles.row}>
        <TeamColumn data={data} team={match.homeTeam} />
        {!isPortrait && score}
        <TeamColumn data={data} team={match.awayTeam} />
      </View>
    </Card>
  );
}

function TeamColumn({ data, team }: { data: MatchData; team: Team }): ReactElement {
  const { scale } = useLayout();
  const colours = useMatchColours(data.match).getByTeamId(team.id);
  const scorers = listScorers(data, team.id);
  const scorerSize = scorers.length > 4 ? 20 : 28;
  return (
    <View style={styles.team}>
      <TeamBadge team={team} colours={colours} size={160 * scale} />
      <ScaledFigure
        size={hasLongTeamName(data.match) ? 40 : 52}
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {team.shortName}
      </ScaledFigure>
      {scorers.map(({ key, name, minutes }) => (
        <ScaledText
          key={key}
          size={scorerSize}
          variant="body"
          tone="tintedText"
          align="center"
          numberOfLines={2}
        >
          <ScaledText size={scorerSize} variant="bodyStrong">
            {name}
          </ScaledText>{' '}
          {minutes}
        </ScaledText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  centre: { alignItems: 'center' },
  team: { flex: 1, alignItems: 'center' },
  name: { marginVertical: '3%', textTransform: 'uppercase' },
});
