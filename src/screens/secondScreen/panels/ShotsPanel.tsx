import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EventMarks,
  Legend,
  mirrorProjection,
  Pitch,
  summarizeEvents,
  type PitchProjection,
} from '@/components/pitch';
import { Card } from '@/components/ui';
import { darkTheme } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { FULL_MATCH_RANGE, isShot, selectEvents, type EventCategory } from '@/stats';

import { useLayout } from '../layout';
import { ScaledFigure } from '../ScaledText';
import { FittedPitch } from './FittedPitch';
import { PanelColumns } from './PanelColumns';
import { TeamStatsCard } from './TeamStatsCard';

const SHOTS: EventCategory[] = ['shots'];

export function ShotsPanel({ data }: { data: MatchData }): ReactElement {
  const { scale } = useLayout();
  return (
    <PanelColumns
      main={
        <Card style={styles.card}>
          <FittedPitch>{(projection) => <ShotMap data={data} projection={projection} />}</FittedPitch>
          <Legend
            events={data.analysis.events.filter(isShot)}
            categories={SHOTS}
            scale={Math.max(1.6 * scale, 0.9)}
            style={[styles.legend, { padding: 14 * scale }]}
          />
        </Card>
      }
      side={<TeamStatsCard data={data} names={['shotCount', 'shotOnTargetCount', 'expectedGoals']} />}
    />
  );
}

/** Each team's shots on its own side of the score: home at the left end, and away at the right. */
function ShotMap({
  data: { match, analysis },
  projection,
}: {
  data: MatchData;
  projection: PitchProjection;
}): ReactElement {
  const { t } = useTranslation();
  const colours = useMatchColours(match, darkTheme);
  const mirroredProjection = useMemo(() => mirrorProjection(projection), [projection]);
  const sides = [
    { team: match.homeTeam, projection: mirroredProjection },
    { team: match.awayTeam, projection },
  ].map((side) => ({
    ...side,
    shots: selectEvents(analysis, { teamId: side.team.id, categories: SHOTS }, FULL_MATCH_RANGE),
  }));
  return (
    <>
      <Pitch
        projection={projection}
        summary={sides.map(({ team, shots }) => `${team.name}. ${summarizeEvents(shots, SHOTS)}`).join(' ')}
      >
        {sides.map((side) => (
          <EventMarks key={side.team.id} events={side.shots} projection={side.projection} />
        ))}
      </Pitch>
      <View style={styles.labels}>
        {sides.map(({ team }) => (
          <ScaledFigure
            key={team.id}
            size={30}
            colour={colours.getByTeamId(team.id).tint}
            style={styles.label}
          >
            {t('secondScreen.teamShots', { team: team.shortName })}
          </ScaledFigure>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  legend: { alignSelf: 'center' },
  labels: {
    position: 'absolute',
    top: '6%',
    left: '6%',
    right: '6%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  label: { maxWidth: '48%', textTransform: 'uppercase' },
});
