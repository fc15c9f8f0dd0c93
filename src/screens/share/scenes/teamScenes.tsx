import type { Player } from '@/api/generated';
import { InfluenceBoard, PassNetworkBoard } from '@/components/pitch';
import { pitchColours } from '@/config/theme';
import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import type { ShareSubjectOf } from '@/navigation/shareSubject';
import {
  aggregateRange,
  getAveragePositions,
  getPassNetwork,
  getPlayerFigures,
  rankPlayers,
  type PassCombination,
} from '@/stats';
import { formatInfluence } from '@/utils/formatStat';
import { getShortName } from '@/utils/names';

import { buildFileStem, buildHeading, buildSentence, describePeriod } from './captions';
import { joinPhrases } from './eventText';
import { getParticipant } from './participant';
import { createPlayback } from './playback';
import type { Panel, Scene } from './types';

// In both animations the players keep their final positions, while discs and links grow in match order.

const LEADER_COUNT = 3;
const MARK_ZOOM = 0.68;

function getLeaderColour(rankIndex: number): string | undefined {
  return rankIndex === 0 ? pitchColours.success : undefined;
}

export function buildInfluenceScene(
  { teamId, range }: ShareSubjectOf<'influence'>,
  data: MatchData,
): Scene | null {
  const teamPlayers = data.players.filter((player) => player.teamId === teamId);
  const leaders = rankPlayers(aggregateRange(data.analysis, range), teamPlayers).slice(0, LEADER_COUNT);
  if (leaders.length === 0) return null;

  const participant = getParticipant(data, teamId);
  const playback = createPlayback(data.analysis, range);
  const positions = getAveragePositions(data.analysis, data.players, teamId, range);
  const panel: Panel = {
    view: { view: 'horizontal' },
    markZoom: MARK_ZOOM,
    getFrame(progress) {
      const aggregate = aggregateRange(playback.getAnalysis(progress), range);
      return {
        clock: playback.getClock(progress),
        figures: leaders.map(({ player }, index) => ({
          value: formatInfluence(getPlayerFigures(aggregate, player.id).influenceScore),
          label: getShortName(player, teamPlayers),
          colour: getLeaderColour(index),
        })),
        renderBoard: (projection) => (
          <InfluenceBoard
            positions={positions}
            aggregate={aggregate}
            colours={participant.colours}
            projection={projection}
          />
        ),
      };
    },
  };

  const topic = i18n.t('share.topics.influence');
  const conditions = describePeriod(data, range);
  const clause = i18n.t('share.text.influence', {
    team: participant.shortName,
    opponent: participant.opponent.shortName,
    leaders: joinPhrases(leaders.map(({ player }) => getShortName(player, teamPlayers))),
  });
  return {
    heading: buildHeading(data, participant, topic, conditions),
    panels: [panel],
    text: buildSentence(clause, conditions),
    fileStem: buildFileStem(participant.shortName, topic),
  };
}

function getPairNames(
  { players: [first, second] }: PassCombination,
  players: Player[],
): { first: string; second: string } {
  return { first: getShortName(first, players), second: getShortName(second, players) };
}

function countPairPasses(combinations: readonly PassCombination[], pair: PassCombination): number {
  return (
    combinations.find(({ players }) => players.every((player) => pair.players.includes(player)))?.passCount ??
    0
  );
}

export function buildPassNetworkScene(
  { teamId, range }: ShareSubjectOf<'passNetwork'>,
  data: MatchData,
): Scene | null {
  const { positions, combinations: finalCombinations } = getPassNetwork(
    data.analysis,
    data.players,
    teamId,
    range,
  );
  const [topPair] = finalCombinations;
  if (!topPair) return null;

  const participant = getParticipant(data, teamId);
  const playback = createPlayback(data.analysis, range);
  const panel: Panel = {
    view: { view: 'horizontal' },
    markZoom: MARK_ZOOM,
    getFrame(progress) {
      const { combinations } = getPassNetwork(playback.getAnalysis(progress), data.players, teamId, range);
      return {
        clock: playback.getClock(progress),
        figures: finalCombinations.slice(0, LEADER_COUNT).map((pair, index) => ({
          value: String(countPairPasses(combinations, pair)),
          label: i18n.t('share.figures.pair', getPairNames(pair, data.players)),
          colour: getLeaderColour(index),
        })),
        renderBoard: (projection) => (
          <PassNetworkBoard
            network={{ positions, combinations }}
            colours={participant.colours}
            projection={projection}
          />
        ),
      };
    },
  };

  const topic = i18n.t('share.topics.passNetwork');
  const conditions = describePeriod(data, range);
  const clause = i18n.t('share.text.passNetwork', {
    ...getPairNames(topPair, data.players),
    count: topPair.passCount,
    team: participant.shortName,
    opponent: participant.opponent.shortName,
  });
  return {
    heading: buildHeading(data, participant, topic, conditions),
    panels: [panel],
    text: buildSentence(clause, conditions),
    fileStem: buildFileStem(participant.shortName, topic),
  };
}
