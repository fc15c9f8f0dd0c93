import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { TeamBadge } from '@/components/match/TeamBadge';
import { pitchColours } from '@/config/theme';
import { joinDetails } from '@/utils/joinDetails';

import type { CardHeading, Emblem } from '../scenes/types';
import { CardText } from './CardText';
import { useCardUnit } from './cardUnit';
import { fitTextSize } from './fitTextSize';

const HEADER_HEIGHT = 48;
const EMBLEM_SIZE = 38;
const EMBLEM_GAP = 10;

export function CardEmblem({ emblem, size }: { emblem: Emblem; size: number }): ReactElement {
  const side = size * useCardUnit();
  const { team, player, colours } = emblem;
  if (player) return <PlayerDisc shirtNumber={player.shirtNumber} colours={colours} size={side} />;
  return <TeamBadge team={team} colours={colours} size={side * 0.9} />;
}

interface CardHeaderProps {
  heading: CardHeading;
  /** The room for the emblem and the text, in card units. */
  width: number;
  trailing?: ReactNode;
}

export function CardHeader({ heading, width, trailing }: CardHeaderProps): ReactElement {
  const unit = useCardUnit();
  const { emblem, title, context, conditions } = heading;
  const textWidth = width - (emblem ? EMBLEM_SIZE + EMBLEM_GAP : 0);
  const conditionLine = joinDetails(conditions);
  const fitLine = (line: string): number =>
    fitTextSize(line, { font: 'regular', maxSize: 10, width: textWidth });
  return (
    <View style={[styles.row, { height: HEADER_HEIGHT * unit, gap: EMBLEM_GAP * unit }]}>
      {emblem && <CardEmblem emblem={emblem} size={EMBLEM_SIZE} />}
      <View style={styles.lines}>
        <CardText
          font="figureBold"
          size={fitTextSize(title, { font: 'figureBold', maxSize: 22, width: textWidth })}
        >
          {title.toUpperCase()}
        </CardText>
        <CardText size={fitLine(context)} colour={pitchColours.label}>
          {context}
        </CardText>
        {conditions.length > 0 && (
          <CardText font="semibold" size={fitLine(conditionLine)}>
            {conditionLine}
          </CardText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1 },
});
