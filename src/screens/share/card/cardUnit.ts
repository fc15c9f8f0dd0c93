import { createContext, useContext } from 'react';

/** A card is designed in units, and is this many high: 360 × 360 when square, and 640 × 360 when wide. */
export const CARD_HEIGHT = 360;
export const CARD_PADDING = 14;

export const CardUnitContext = createContext(1);

/** The size of one card unit in layout points. Multiply every length on a card by it. */
export function useCardUnit(): number {
  return useContext(CardUnitContext);
}
