import { HeatGridBoard } from '@/components/pitch';
import { pitchColours } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import type { ShareSubjectOf } from '@/navigation/shareSubject';
import { aggregateRange, getPlayerFigures, type Figures } from '@/stats';
import { formatInfluence } from '@/utils/formatStat';

import { buildFileStem, buildHeading, buildSentence, describePeriod } from './captions';
import { joinPhrases } from './eventText';
import { getParticipant } from './participant';
import { createPlayback } from './playback';
import type { Panel, Scene } from './types';

/** In order of interest. A card shows the first few that are above zero. */
const HIGHLIGHT_FIELDS = [
  'goalCount',
  'assistCount',
  'chanceCreatedCount',
  'completedTakeOnCount',
  'successfulTackleCount',
  'completedPassCount',
] as const;
const HIGHLIGHT_COUNT = 2;

export function buildPlayerScene(
  { playerId, range }: ShareSubjectOf<'player'>,
  data: MatchData,
): Scene | null {
  const playback = createPlayback(data.analysis, range);
  const getFigures = (progress: number): Figures =>
    getPlayerFigures(aggregateRange(playback.getAnalysis(progress), range), playerId);
  const finalFigures = getFigures(1);
  const player = data.playersById.get(playerId);
  if (!player || finalFigures.actionCount === 0) return null;

  const highlightFields = HIGHLIGHT_FIELDS.filter((field) => finalFigures[field] > 0).slice(
    0,
    HIGHLIGHT_COUNT,
  );
  const panel: Panel = {
    view: { view: 'horizontal' },
    getFrame(progress) {
      const figures = getFigures(progress);
      return {
        clock: playback.getClock(progress),
        figures: [
          {
            value: formatInfluence(figures.influenceScore),
            label: i18n.t('share.topics.influence'),
            colour: pitchColours.success,
          },
          {
            value: String(figures.actionCount),
            label: i18n.t('share.figures.actionCount', { count: finalFigures.actionCount }),
          },
          ...highlightFields.map((field) => ({
            value: String(figures[field]),
            label: i18n.t(`share.figures.${field}`, { count: finalFigures[field] }),
          })),
        ],
        renderBoard: (projection) => <HeatGridBoard heatGrid={figures.heatGrid} projection={projection} />,
      };
    },
  };

  const participant = getParticipant(data, player.teamId, playerId);
  const topic = i18n.t('share.topics.heatGrid');
  const conditions = describePeriod(data, range);
  const clause = i18n.t('share.text.player', {
    name: participant.shortName,
    opponent: participant.opponent.shortName,
    highlights: joinPhrases([
      i18n.t('share.text.actions', { count: finalFigures.actionCount }),
      ...highlightFields.map((field) => i18n.t(`players.highlight.${field}`, { count: finalFigures[field] })),
      i18n.t('share.text.influenceScore', { score: formatInfluence(finalFigures.influenceScore) }),
    ]),
  });
  return {
    heading: buildHeading(data, participant, topic, conditions),
    panels: [panel],
    text: buildSentence(clause, conditions),
    fileStem: buildFileStem(participant.shortName, topic),
  };
}
