import { useState } from 'react';

export const PANELS = ['score', 'timeline', 'shots', 'possession', 'topPlayer'] as const;
export const PANEL_SECONDS = 15;

export type PanelName = (typeof PANELS)[number];

export interface PanelCycle {
  state: 'ready' | 'playing' | 'paused';
  panel: PanelName;
  nextPanel: PanelName;
  togglePlayback: () => void;
  showPanel: (panel: PanelName) => void;
  /** Moves by `step` panels, wrapping round. */
  movePanel: (step: 1 | -1) => void;
}

function getPanelAfter(panel: PanelName, step: number): PanelName {
  return PANELS[(PANELS.indexOf(panel) + step + PANELS.length) % PANELS.length] ?? panel;
}

export function usePanelCycle(): PanelCycle {
  const [state, setState] = useState<PanelCycle['state']>('ready');
  const [panel, setPanel] = useState<PanelName>('score');
  return {
    state,
    panel,
    nextPanel: getPanelAfter(panel, 1),
    togglePlayback: () => setState((current) => (current === 'playing' ? 'paused' : 'playing')),
    showPanel: setPanel,
    movePanel: (step) => setPanel((current) => getPanelAfter(current, step)),
  };
}
