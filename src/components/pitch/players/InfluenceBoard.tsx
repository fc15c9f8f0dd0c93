import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPlayerFigures, type AveragePosition, type RangeAggregate } from '@/stats';
import { formatInfluence } from '@/utils/formatStat';
import type { TeamColours } from '@/utils/teamColours';

import { Pitch } from '../Pitch';
import type { PitchProjection } from '../projection';
import { PlayerMarker } from './PlayerMarker';
import { layOutPlayerNodes } from './playerNodes';

const MAX_RADIUS = 16.5;

interface InfluenceBoardProps {
  positions: readonly AveragePosition[];
  aggregate: RangeAggregate;
  /** The team's colours for the dark theme. */
  colours: TeamColours;
  projection: PitchProjection;
  onPressPlayer?: (playerId: string) => void;
}

/** A team at its average positions. Discs grow with influence, and the highest has a ring. */
export function InfluenceBoard({
  positions,
  aggregate,
  colours,
  projection,
  onPressPlayer,
}: InfluenceBoardProps): ReactElement {
  const { t } = useTranslation();
  const nodes = layOutPlayerNodes(
    positions,
    (player) => getPlayerFigures(aggregate, player.id).influenceScore,
    MAX_RADIUS,
    projection,
  ).sort((first, second) => second.value - first.value);
  const scores = nodes.map(({ player, value }) => `${player.name} ${formatInfluence(value)}`).join(', ');
  return (
    <View>
      <Pitch projection={projection} summary={t('players.influence.summary', { scores })} />
      {nodes.map((node) => (
        <PlayerMarker
          key={node.player.id}
          node={node}
          colours={colours}
          markScale={projection.markScale}
          hasRing={node.value > 0 && node.value === nodes[0]?.value}
          onPress={onPressPlayer}
        />
      ))}
    </View>
  );
}
