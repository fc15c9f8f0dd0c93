import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import type { Player } from '@/api/generated';
import { pitchColours } from '@/config/theme';
import type { PassNetwork } from '@/stats';
import type { TeamColours } from '@/utils/teamColours';

import { buildLinePath } from '../paths';
import { Pitch } from '../Pitch';
import type { PitchProjection } from '../projection';
import { PlayerMarker } from './PlayerMarker';
import { layOutPlayerNodes } from './playerNodes';

/** Weaker links are left out, so that the strong ones stay readable. */
const MAX_LINK_COUNT = 22;
const SUMMARY_LINK_COUNT = 5;
const MAX_RADIUS = 12.5;
const MIN_LINK_WIDTH = 0.6;
const MAX_LINK_WIDTH = 5.5;
const MIN_LINK_OPACITY = 0.14;
const MAX_LINK_OPACITY = 0.85;

interface PassNetworkBoardProps {
  network: PassNetwork;
  /** The team's colours for the dark theme. */
  colours: TeamColours;
  projection: PitchProjection;
  onPressPlayer?: (playerId: string) => void;
}

/** A team at its average positions. Links grow with the passes of a pair, and discs with those of a player. */
export function PassNetworkBoard({
  network: { positions, combinations },
  colours,
  projection,
  onPressPlayer,
}: PassNetworkBoardProps): ReactElement {
  const { t } = useTranslation();
  const countPasses = (player: Player): number =>
    combinations.reduce(
      (sum, { players, passCount }) => (players.includes(player) ? sum + passCount : sum),
      0,
    );
  const nodes = layOutPlayerNodes(positions, countPasses, MAX_RADIUS, projection);
  const links = combinations
    .map(({ players, passCount }) => ({
      ends: nodes.filter(({ player }) => players.includes(player)),
      passCount,
    }))
    .filter(({ ends }) => ends.length === 2)
    .slice(0, MAX_LINK_COUNT);
  const maxPassCount = links[0]?.passCount ?? 1;
  const pairs = combinations
    .slice(0, SUMMARY_LINK_COUNT)
    .map(({ players: [first, second], passCount }) =>
      t('players.network.pair', { first: first.name, second: second.name, count: passCount }),
    );
  return (
    <View>
      <Pitch projection={projection} summary={t('players.network.summary', { pairs: pairs.join('. ') })}>
        {links.map(({ ends, passCount }, index) => {
          const strength = passCount / maxPassCount;
          const opacity = MIN_LINK_OPACITY + (MAX_LINK_OPACITY - MIN_LINK_OPACITY) * strength;
          return (
            <Path
              key={index}
              d={buildLinePath(...ends)}
              stroke={pitchColours.success}
              strokeWidth={
                (MIN_LINK_WIDTH + (MAX_LINK_WIDTH - MIN_LINK_WIDTH) * strength) * projection.markScale
              }
              strokeOpacity={opacity}
            />
          );
        })}
      </Pitch>
      {nodes.map((node) => (
        <PlayerMarker
          key={node.player.id}
          node={node}
          colours={colours}
          markScale={projection.markScale}
          onPress={onPressPlayer}
        />
      ))}
    </View>
  );
}
