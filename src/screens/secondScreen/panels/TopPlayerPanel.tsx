import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { HeatGridBoard } from '@/components/pitch';
import { Card, EmptyState } from '@/components/ui';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { aggregateRange, FULL_MATCH_RANGE, rankPlayers } from '@/stats';
import { formatInfluence } from '@/utils/formatStat';

import { useLayout } from '../layout';
import { ScaledFigure, ScaledText } from '../ScaledText';
import { FittedPitch } from './FittedPitch';
import { PanelColumns } from './PanelColumns';
import { TopPlayerCard } from './TopPlayerCard';

const RUNNER_UP_COUNT = 3;

export function TopPlayerPanel({ data }: { data: MatchData }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const colours = useMatchColours(data.match);
  const [topPlayer, ...otherPlayers] = rankPlayers(
    aggregateRange(data.analysis, FULL_MATCH_RANGE),
    data.players,
  );
  if (!topPlayer) {
    return (
      <Card style={styles.fill}>
        <EmptyState
          icon="star-outline"
          title={t('secondScreen.noTopPlayer.title')}
          help={t('secondScreen.noTopPlayer.help')}
        />
      </Card>
    );
  }
  const rowSpacing = { gap: 14 * scale, paddingHorizontal: 22 * scale, height: 56 * scale };
  return (
    <PanelColumns
      mainShare={0.55}
      main={<TopPlayerCard match={data.match} {...topPlayer} />}
      side={
        <>
          <Card style={styles.fill}>
            <View style={[styles.row, rowSpacing]}>
              <ScaledText size={21} style={styles.fill}>
                {t('secondScreen.zones')}
              </ScaledText>
              <ScaledText size={21} variant="body" tone="secondaryText">
                {t('pitch.attack')} →
              </ScaledText>
            </View>
            <FittedPitch>
              {(projection) => (
                <HeatGridBoard heatGrid={topPlayer.figures.heatGrid} projection={projection} />
              )}
            </FittedPitch>
          </Card>
          <Card isDivided>
            {otherPlayers.slice(0, RUNNER_UP_COUNT).map(({ player, figures }, index) => (
              <View key={player.id} accessible style={[styles.row, rowSpacing]}>
                <ScaledFigure size={28} tone="secondaryText">
                  {index + 2}
                </ScaledFigure>
                <PlayerDisc
                  shirtNumber={player.shirtNumber}
                  colours={colours.getByTeamId(player.teamId)}
                  size={42 * scale}
                />
                <ScaledText size={24} variant="bodyStrong" style={styles.fill}>
                  {player.name}
                </ScaledText>
                <ScaledFigure size={38}>{formatInfluence(figures.influenceScore)}</ScaledFigure>
              </View>
            ))}
          </Card>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row', alignItems: 'center' } });
