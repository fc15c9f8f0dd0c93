import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LockedState } from '@/components/access/LockedState';
import { InfluenceBreakdown } from '@/components/match/InfluenceBreakdown';
import { HeatGridBoard, PitchFrame } from '@/components/pitch';
import { Card, CardHeading, Columns, InfoButton, ScreenScrollView } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useAccess } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import type { Figures } from '@/stats';

import { PitchCaption } from '../PitchCaption';
import { PlayerCounts } from './PlayerCounts';

interface PlayerFiguresProps {
  figures: Figures;
  onPressCell: (cellIndex: number) => void;
}

/** A player's counts and, for subscribers, their heat grid and influence breakdown. */
export function PlayerFigures({ figures, onPressCell }: PlayerFiguresProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { isUnlocked } = useAccess('playerAnalysis');
  const counts = <PlayerCounts figures={figures} />;
  if (!isUnlocked) {
    return (
      <ScreenScrollView>
        <Columns
          left={counts}
          right={
            <Card>
              <LockedState feature="playerAnalysis" />
            </Card>
          }
        />
      </ScreenScrollView>
    );
  }

  const heatGrid = (
    <Card>
      <View style={styles.heading}>
        <CardHeading
          title={t('players.heatGrid.title')}
          detail={t('players.heatGrid.actions', { count: figures.actionCount })}
          trailing={
            <InfoButton title={t('players.heatGrid.title')} explanation={t('players.heatGrid.explanation')} />
          }
        />
      </View>
      <PitchFrame view="horizontal">
        {(projection) => (
          <HeatGridBoard heatGrid={figures.heatGrid} projection={projection} onPressCell={onPressCell} />
        )}
      </PitchFrame>
      <PitchCaption
        view="horizontal"
        text={t(figures.actionCount > 0 ? 'players.heatGrid.hint' : 'players.heatGrid.empty')}
      />
    </Card>
  );
  const breakdown = (
    <Card isPadded>
      <CardHeading
        title={t('players.breakdown.title')}
        trailing={
          <InfoButton title={t('players.influence.title')} explanation={t('players.influence.explanation')} />
        }
      />
      <InfluenceBreakdown figures={figures} />
    </Card>
  );
  return (
    <ScreenScrollView>
      {isWide ? (
        <Columns
          left={heatGrid}
          right={
            <>
              {counts}
              {breakdown}
            </>
          }
        />
      ) : (
        <>
          {counts}
          {heatGrid}
          {breakdown}
        </>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm } });
