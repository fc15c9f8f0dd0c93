import type { ReactNode } from 'react';

import type { Player, Team } from '@/api/generated';
import type { ChalkboardView, LegendItem, PitchProjection } from '@/components/pitch';
import type { TeamColours } from '@/utils/teamColours';

/** A player's disc, or without a player the team's shield. */
export interface Emblem {
  team: Team;
  player?: Player;
  colours: TeamColours;
}

export interface CardFigure {
  value: string;
  label: string;
  /** Defaults to chalk. */
  colour?: string;
  /** The mark on the board that this figure counts. */
  glyph?: Pick<LegendItem, 'shape' | 'outcome'>;
}

export interface PanelFrame {
  /** The running clock, or null on the finished board. */
  clock: string | null;
  figures: CardFigure[];
  renderBoard: (projection: PitchProjection) => ReactNode;
}

/** One pitch and its figures. */
export interface Panel {
  view: ChalkboardView;
  /** Multiplies the size that marks and names have in the app. A card is sharper, so names can be smaller. */
  markZoom?: number;
  /** A pure function of `progress`, which runs from 0 to 1. */
  getFrame: (progress: number) => PanelFrame;
}

export interface NamedPanel extends Panel {
  name: string;
  detail?: string;
  emblem?: Emblem;
}

export interface CardHeading {
  emblem?: Emblem;
  title: string;
  /** The match and competition. */
  context: string;
  /** The period and filters. */
  conditions: string[];
  /** The team colours that tint the card's left and right. */
  colours: [TeamColours, TeamColours];
}

/** Everything that a card shows. */
export interface Scene {
  heading: CardHeading;
  panels: [Panel] | [NamedPanel, NamedPanel];
  /** The share text, without the credit. */
  text: string;
  fileStem: string;
}
