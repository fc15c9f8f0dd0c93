import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import {
  buildArrowPaths,
  EventMarks,
  getDepthMetres,
  moveToward,
  Pitch,
  PitchFrame,
  type PitchProjection,
} from '@/components/pitch';
import type { Marker } from '@/components/timeline/markers';
import { Card, Figure, Text } from '@/components/ui';
import { darkTheme, pitchColours, radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { getBuildUp, getGoalDistanceMetres, type AnalyzedEvent } from '@/stats';
import { formatExpectedGoals, formatMetres } from '@/utils/formatStat';
import { findPlayer } from '@/utils/players';

import { describeShotSource } from './markerLines';

const ASSIST_DISC_SIZE = 18;
const ARROWHEAD_LENGTH = 6;
/** The assist's arrow stops this far from the centre of the shot, clear of its ring. */
const SHOT_CLEARANCE = 12;

/** A shot and its assist on the attacking end of the pitch, beside its figures. */
export function ShotDetail({
  data,
  marker: { event, goal },
}: {
  data: MatchData;
  marker: Marker;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useMatchColours(data.match, darkTheme).getByTeamId(event.teamId);
  const shot = goal ? getBuildUp(data.analysis, goal).shot : event;
  const assist = goal?.assist;
  const figures = {
    expectedGoals: event.isOwnGoal ? '–' : formatExpectedGoals(event.expectedGoals),
    distance: formatMetres(getGoalDistanceMetres(shot)),
    source: describeShotSource(event),
  };

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.pitch}>
        <PitchFrame
          view="attackingEnd"
          markScale={0.8}
          depthMetres={getDepthMetres(assist ? [shot, assist] : [shot])}
        >
          {(projection) => (
            <>
              <Pitch projection={projection}>
                {assist && <AssistArrow assist={assist} shot={shot} projection={projection} />}
                <EventMarks events={[shot]} projection={projection} />
              </Pitch>
              {assist && (
                <View
                  style={[
                    styles.disc,
                    { left: projection.project(assist).x, top: projection.project(assist).y },
                  ]}
                >
                  <PlayerDisc
                    shirtNumber={findPlayer(data.playersById, assist.playerId)?.shirtNumber}
                    colours={colours}
                    size={ASSIST_DISC_SIZE}
                  />
                </View>
              )}
            </>
          )}
        </PitchFrame>
      </View>
      <Card isDivided style={styles.figures}>
        {(['expectedGoals', 'distance', 'source'] as const).map((name) => (
          <View key={name} accessible style={styles.figure}>
            <Text variant="small" tone="secondaryText">
              {t(`timeline.marker.${name}`)}
            </Text>
            <Figure size={19} numberOfLines={1}>
              {figures[name]}
            </Figure>
          </View>
        ))}
      </Card>
    </View>
  );
}

interface AssistArrowProps {
  assist: AnalyzedEvent;
  shot: AnalyzedEvent;
  projection: PitchProjection;
}

function AssistArrow({ assist, shot, projection: { project } }: AssistArrowProps): ReactElement {
  const start = project(assist);
  const end = moveToward(project(shot), start, SHOT_CLEARANCE);
  const { line, head } = buildArrowPaths(start, end, ARROWHEAD_LENGTH);
  return (
    <>
      <Path d={line} stroke={pitchColours.label} strokeWidth={1.3} />
      <Path d={head} fill={pitchColours.label} />
    </>
  );
}

const useStyles = createStyles(({ colours }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  pitch: { flex: 2, overflow: 'hidden', borderRadius: radii.md, backgroundColor: pitchColours.grass },
  disc: { position: 'absolute', margin: -ASSIST_DISC_SIZE / 2 },
  figures: { flex: 1, minWidth: 108, borderRadius: radii.md, backgroundColor: colours.background },
  figure: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
  },
}));
