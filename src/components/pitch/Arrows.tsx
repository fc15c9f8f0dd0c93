import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import type { Mark } from './marks';

interface ArrowsProps {
  marks: readonly Mark[];
  colour: string;
  opacity: number;
  lineWidth: number;
  /** Draws small heads and no start dots. */
  isCompact: boolean;
  /** Draws dashed lines and hollow start dots. */
  isDashed?: boolean;
}

function arePropsEqual(previous: ArrowsProps, next: ArrowsProps): boolean {
  const { marks: previousMarks, ...previousStyle } = previous;
  const { marks, ...style } = next;
  return (
    marks.length === previousMarks.length &&
    marks.every((mark, index) => mark === previousMarks[index]) &&
    shallow(previousStyle, style)
  );
}

/** Joins the arrows of `marks` into one set of paths, and only when the marks or their style have changed. */
export const Arrows = memo(function Arrows(props: ArrowsProps): ReactElement {
  const { marks, colour, opacity, lineWidth, isCompact, isDashed = false } = props;
  const arrows = marks.map((mark) => (isCompact ? mark.compactArrow : mark.arrow));
  const lines = arrows.map((arrow) => arrow?.line).join('');
  const heads = arrows.map((arrow) => arrow?.head).join('');
  const startDots = isCompact ? '' : marks.map(({ kind, shape }) => (kind === 'arrow' ? shape : '')).join('');
  const stroke = { fill: 'none', stroke: colour, strokeOpacity: opacity, strokeWidth: lineWidth };
  if (isDashed) {
    return (
      <>
        <Path d={lines} {...stroke} strokeDasharray={[lineWidth * 3, lineWidth * 2.4]} />
        <Path d={startDots} {...stroke} />
        <Path d={heads} fill={colour} fillOpacity={opacity} />
      </>
    );
  }
  return (
    <>
      <Path d={lines} {...stroke} />
      <Path d={heads + startDots} fill={colour} fillOpacity={opacity} />
    </>
  );
}, arePropsEqual);
