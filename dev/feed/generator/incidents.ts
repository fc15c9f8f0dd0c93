import { getRegulationPeriod } from '../periods';
import type { Score, Side } from '../records';
import type { Random } from './Random';

const GOAL_INCIDENT_TYPES = ['goal', 'own_goal', 'penalty_goal'] as const;
export const ATTACK_INCIDENT_TYPES = [...GOAL_INCIDENT_TYPES, 'missed_penalty'] as const;
export const INCIDENT_TYPES = [...ATTACK_INCIDENT_TYPES, 'red_card', 'substitution'] as const;

export type IncidentType = (typeof INCIDENT_TYPES)[number];

/** Something that a generated match must contain. Play leads up to it in the minutes after `minute`. */
export interface Incident {
  type: IncidentType;
  /** The team that it counts for: an own goal's `side` is the one whose score rises. */
  side: Side;
  minute: number;
  /** Needed only for stoppage time and extra time. */
  period?: number;
}

const MEAN_HOME_GOAL_COUNT = 1.5;
const MEAN_AWAY_GOAL_COUNT = 1.2;
const GOAL_TYPE_SHARES = { goal: 0.9, penalty_goal: 0.07, own_goal: 0.03 };

export function getIncidentPeriod(incident: Incident): number {
  return incident.period ?? getRegulationPeriod(incident.minute);
}

export function drawScore(random: Random): Score {
  return [random.drawPoisson(MEAN_HOME_GOAL_COUNT), random.drawPoisson(MEAN_AWAY_GOAL_COUNT)];
}

/** Draws the goals of `score`, and the rare missed penalty or red card. */
export function drawIncidents(random: Random, [homeScore, awayScore]: Score): Incident[] {
  const drawForSide = (side: Side, goalCount: number): Incident[] => {
    const types: IncidentType[] = Array.from({ length: goalCount }, () =>
      random.drawItem(GOAL_INCIDENT_TYPES, (type) => GOAL_TYPE_SHARES[type]),
    );
    if (random.drawBoolean(0.04)) types.push('missed_penalty');
    if (random.drawBoolean(0.06)) types.push('red_card');
    return types.map((type) => ({ type, side, minute: random.drawInteger(1, 89) }));
  };
  return [...drawForSide('home', homeScore), ...drawForSide('away', awayScore)];
}

export function drawSubstitutions(random: Random): Incident[] {
  return (['home', 'away'] as const).flatMap((side) =>
    [55, 66, 77].map((minute): Incident => ({
      type: 'substitution',
      side,
      minute: minute + random.drawInteger(0, 10),
    })),
  );
}
