import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LockedState } from '@/components/access/LockedState';
import { UnlockCard } from '@/components/access/UnlockCard';
import { InfluenceBoard, PassNetworkBoard, PitchFrame } from '@/components/pitch';
import { Card, Chip, InfoButton } from '@/components/ui';
import { darkTheme, spacing } from '@/config/theme';
import { useAccess } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import type { MatchData } from '@/hooks/useMatch';
import { useMatchColours } from '@/hooks/useMatchColours';
import { getPassNetwork, type MinuteRange, type RangeAggregate } from '@/stats';

import { PassCombinations } from './PassCombinations';
import { PitchCaption } from './PitchCaption';

const UPRIGHT_MARK_SCALE = 1.1;
const SHAPE_VIEWS = ['influence', 'passNetwork'] as const;
export type ShapeView = (typeof SHAPE_VIEWS)[number];

interface TeamShapeProps {
  data: MatchData;
  teamId: string;
  range: MinuteRange;
  aggregate: RangeAggregate;
  view: ShapeView;
  onChangeView: (view: ShapeView) => void;
  onPressPlayer: (playerId: string) => void;
  onPressPair: (passPair: [string, string]) => void;
}

/** A team at its average positions, as the influence view or the pass network. */
export function TeamShape({
  data: { match, analysis, players },
  teamId,
  range,
  aggregate,
  view,
  onChangeView,
  onPressPlayer,
  onPressPair,
}: TeamShapeProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { isUnlocked } = useAccess(view);
  const listColours = useMatchColours(match).getByTeamId(teamId);
  const colours = useMatchColours(match, darkTheme).getByTeamId(teamId);
  const network = useMemo(
    () => getPassNetwork(analysis, players, teamId, range),
    [analysis, players, teamId, range],
  );

  if (!isUnlocked) {
    return isWide ? (
      <Card>
        <LockedState feature={view} />
      </Card>
    ) : (
      <UnlockCard feature={view} />
    );
  }

  const isNetwork = view === 'passNetwork';
  // Upright, a phone gives the links 50% more room.
  const pitchView = isNetwork && !isWide ? 'vertical' : 'horizontal';
  const textKey = isNetwork ? 'players.network' : 'players.shape';
  return (
    <>
      <Card>
        <View style={styles.header}>
          <View style={styles.views}>
            {SHAPE_VIEWS.map((value) => (
              <Chip
                key={value}
                label={t(`players.view.${value}`)}
                isSelected={value === view}
                onPress={() => onChangeView(value)}
              />
            ))}
          </View>
          <InfoButton title={t(`${textKey}.title`)} explanation={t(`${textKey}.explanation`)} />
        </View>
        <PitchFrame view={pitchView} markScale={pitchView === 'vertical' ? UPRIGHT_MARK_SCALE : undefined}>
          {(projection) => {
            const boardProps = { colours, projection, onPressPlayer };
            return isNetwork ? (
              <PassNetworkBoard network={network} {...boardProps} />
            ) : (
              <InfluenceBoard positions={network.positions} aggregate={aggregate} {...boardProps} />
            );
          }}
        </PitchFrame>
        <PitchCaption
          view={pitchView}
          text={network.positions.length > 0 ? t(`${textKey}.caption`) : t('players.noActions.help')}
        />
      </Card>
      {(isNetwork || isWide) && (
        <PassCombinations combinations={network.combinations} colours={listColours} onPress={onPressPair} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingRight: spacing.ms },
  views: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
