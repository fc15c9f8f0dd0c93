import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { PlayerDisc } from '@/components/match/PlayerDisc';
import { TeamBackdrop } from '@/components/match/TeamBackdrop';
import { Card, Divider, Icon } from '@/components/ui';
import { useMatchColours } from '@/hooks/useMatchColours';
import { getInfluenceBreakdown, type RankedPlayer } from '@/stats';
import { formatInfluence } from '@/utils/formatStat';
import { joinDetails } from '@/utils/joinDetails';
import { getSurname } from '@/utils/names';
import { getTeam } from '@/utils/teams';

import { useLayout } from '../layout';
import { ScaledFigure, ScaledText } from '../ScaledText';

const MAX_TERM_COUNT = 4;

export function TopPlayerCard({ match, player, figures }: RankedPlayer & { match: Match }): ReactElement {
  const { t } = useTranslation();
  const { scale, isPortrait } = useLayout();
  const colours = useMatchColours(match).getByTeamId(player.teamId);
  const team = getTeam(match, player.teamId);
  const surname = getSurname(player.name);
  const terms = getInfluenceBreakdown(figures)
    .filter(({ points }) => points > 0)
    .slice(0, MAX_TERM_COUNT);
  const rowStyle = [styles.row, { gap: 20 * scale }];
  return (
    <Card style={[styles.card, { paddingHorizontal: 30 * scale }]}>
      <TeamBackdrop leftColour={colours.fill} />
      <View style={[styles.row, { gap: 10 * scale }]}>
        <Icon name="star" size={28 * scale} tone="primary" />
        <ScaledText role="heading" size={26} variant="bodyStrong">
          {t('secondScreen.panels.topPlayer')}
        </ScaledText>
      </View>
      <View style={rowStyle}>
        <PlayerDisc shirtNumber={player.shirtNumber} colours={colours} size={108 * scale} />
        <View style={styles.fill}>
          <ScaledFigure size={surname.length > 11 ? 52 : 76} style={styles.name}>
            {surname}
          </ScaledFigure>
          <ScaledText size={26} variant="body" tone="tintedText">
            {joinDetails([team.shortName, t(`players.position.${player.position}`)])}
          </ScaledText>
        </View>
      </View>
      <View style={[rowStyle, styles.score]}>
        <ScaledFigure size={isPortrait ? 90 : 136} tone="primary">
          {formatInfluence(figures.influenceScore)}
        </ScaledFigure>
        <ScaledText size={26} variant="bodyStrong">
          {t('timeline.stats.influenceScore')}
        </ScaledText>
      </View>
      <Divider />
      <View style={[rowStyle, styles.terms]}>
        {terms.map(({ key, count }) => (
          <View key={key} accessible style={styles.fill}>
            <ScaledFigure size={56}>{count}</ScaledFigure>
            <ScaledText size={20} variant="body" tone="tintedText" numberOfLines={2}>
              {t(`secondScreen.terms.${key}`, { count })}
            </ScaledText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  name: { textTransform: 'uppercase' },
  score: { alignItems: 'baseline' },
  terms: { alignItems: 'flex-start' },
});
