import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerDisc } from '@/components/match/PlayerDisc';
import { TeamBadge } from '@/components/match/TeamBadge';
import { joinDetails } from '@/components/pitch';
import { pitchColours } from '@/config/theme';

import type { CardHeading, Emblem } from '../scenes/types';
import { CardText } from './CardText';
import { useCardUnit } from './cardUnit';

export const HEADER_HEIGHT = 48;
const EMBLEM_SIZE = 38;
const EMBLEM_GAP = 10;
const MAX_TITLE_SIZE = 22;
const MIN_TITLE_SIZE = 13;
/** The mean width of a capital in the title's font, as a share of its size. */
const TITLE_CHARACTER_WIDTH = 0.46;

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
  const fittingSize = textWidth / (title.length * TITLE_CHARACTER_WIDTH);
  return (
    <View style={[styles.row, { height: HEADER_HEIGHT * unit, gap: EMBLEM_GAP * unit }]}>
      {emblem && <CardEmblem emblem={emblem} size={EMBLEM_SIZE} />}
      <View style={styles.lines}>
        <CardText font="figureBold" size={Math.max(Math.min(fittingSize, MAX_TITLE_SIZE), MIN_TITLE_SIZE)}>
          {title.toUpperCase()}
        </CardText>
        <CardText size={10} colour={pitchColours.label}>
          {context}
        </CardText>
        {conditions.length > 0 && (
          <CardText font="semibold" size={10}>
            {joinDetails(conditions)}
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
