import type { PlayOptions } from './generator/generateMatch';

/** Over 1,500 events, with five goals, a correction, a missed penalty and a red card. */
export const SHOWCASE_PLAY: PlayOptions = {
  seed: 'showcase',
  tempo: 1.5,
  hasCorrection: true,
  incidents: [
    { type: 'goal', side: 'home', minute: 11 },
    { type: 'missed_penalty', side: 'away', minute: 24 },
    { type: 'goal', side: 'away', minute: 36 },
    { type: 'goal', side: 'home', minute: 51 },
    { type: 'red_card', side: 'away', minute: 61 },
    { type: 'penalty_goal', side: 'away', minute: 71 },
    { type: 'goal', side: 'home', minute: 85 },
  ],
};

export interface FeaturedMatch extends PlayOptions {
  homeTeamId: string;
  awayTeamId: string;
  /** Relative to the stand-in's start. Negative is in the past. */
  kickoffMinutes: number;
  isPostponed?: boolean;
}

const DAY_MINUTES = 24 * 60;

/** The matches with fixed ids, for development and screenshots. Each joins its home team's competition. */
export const FEATURED_MATCHES = {
  'showcase-live': { homeTeamId: 'northbridge', awayTeamId: 'calder', kickoffMinutes: -84, ...SHOWCASE_PLAY },
  'first-half': { homeTeamId: 'valdemar', awayTeamId: 'penalba', kickoffMinutes: -12, score: [2, 2] },
  halftime: { homeTeamId: 'eastwold', awayTeamId: 'kingsferry', kickoffMinutes: -50, score: [1, 2] },
  'basic-live': { homeTeamId: 'solvik', awayTeamId: 'nordtind', kickoffMinutes: -33, score: [3, 1] },
  scheduled: { homeTeamId: 'thornley', awayTeamId: 'ashmouth', kickoffMinutes: 150 },
  postponed: { homeTeamId: 'sierra-azul', awayTeamId: 'rocamar', kickoffMinutes: 30, isPostponed: true },
  showcase: {
    homeTeamId: 'northbridge',
    awayTeamId: 'calder',
    kickoffMinutes: -3 * DAY_MINUTES,
    ...SHOWCASE_PLAY,
  },
  goalless: { homeTeamId: 'blackmoor', awayTeamId: 'whitcombe', kickoffMinutes: -200, score: [0, 0] },
  'eight-goals': { homeTeamId: 'almazara', awayTeamId: 'puerto-leon', kickoffMinutes: -230, score: [4, 4] },
  basic: { homeTeamId: 'bjornhavn', awayTeamId: 'isfoss', kickoffMinutes: -260, score: [2, 1] },
  'same-colour': {
    homeTeamId: 'calder',
    awayTeamId: 'ashmouth',
    kickoffMinutes: -10 * DAY_MINUTES,
    score: [2, 1],
  },
  'own-goal': {
    homeTeamId: 'valoria',
    awayTeamId: 'marisca',
    kickoffMinutes: -2 * DAY_MINUTES,
    incidents: [
      { type: 'own_goal', side: 'home', minute: 16 },
      { type: 'goal', side: 'away', minute: 45, period: 1 },
      { type: 'penalty_goal', side: 'home', minute: 91 },
    ],
  },
  shootout: {
    homeTeamId: 'korvenia',
    awayTeamId: 'zambara',
    kickoffMinutes: -2 * DAY_MINUTES,
    tempo: 1.2,
    shootoutScore: [3, 4],
    incidents: [
      { type: 'goal', side: 'home', minute: 20 },
      { type: 'goal', side: 'away', minute: 78 },
      { type: 'goal', side: 'away', minute: 96, period: 3 },
      { type: 'goal', side: 'home', minute: 112, period: 4 },
    ],
  },
  'long-names': {
    homeTeamId: 'oberwaldhausen',
    awayTeamId: 'zorya',
    kickoffMinutes: -DAY_MINUTES,
    score: [3, 2],
  },
  'non-latin': { homeTeamId: 'aoba', awayTeamId: 'al-waha', kickoffMinutes: -DAY_MINUTES, score: [1, 2] },
} satisfies Record<string, FeaturedMatch>;
