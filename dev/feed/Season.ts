import { addDays, addMinutes, set, startOfMinute } from 'date-fns';

import {
  ALBION_LEAGUE,
  COSTA_LEAGUE,
  FJORD_LEAGUE,
  getTeam,
  getTeamCompetition,
  MERIDIAN_CUP,
  type CatalogueCompetition,
} from './catalogue';
import { FEATURED_MATCHES, type FeaturedMatch } from './featuredMatches';
import type { FeedStore } from './FeedStore';
import { generateMatch } from './generator/generateMatch';
import { getRoundPairs } from './roundRobin';

interface RoundPlan extends CatalogueCompetition {
  pastRoundCount: number;
}

const ROUND_PLANS: RoundPlan[] = [
  { ...ALBION_LEAGUE, pastRoundCount: 14 },
  { ...COSTA_LEAGUE, pastRoundCount: 10 },
  { ...MERIDIAN_CUP, pastRoundCount: 4 },
  { ...FJORD_LEAGUE, pastRoundCount: 10 },
];
const FUTURE_ROUND_COUNT = 2;
const KICKOFF_TIMES = [
  { hours: 12, minutes: 30 },
  { hours: 15, minutes: 0 },
  { hours: 17, minutes: 30 },
];

/** A cup match starts this often. With 45-minute halves, two or more are then always in play. */
const CUP_INTERVAL_MINUTES = 30;
const CUP_FIRST_KICKOFF_MINUTES = -5;
const CUP_LISTING_MINUTES = 90;

/** Fills a store with the catalogue's matches, at dates relative to `startedAt`, and keeps them playing. */
export class Season {
  private readonly startedAt: Date;
  private cupMatchCount = 0;

  constructor(
    private readonly store: FeedStore,
    startedAt: Date,
  ) {
    this.startedAt = startOfMinute(startedAt);
    for (const plan of ROUND_PLANS) this.scheduleRounds(plan);
    for (const [id, match] of Object.entries(FEATURED_MATCHES)) this.scheduleFeaturedMatch(id, match);
    this.advanceTo(startedAt);
  }

  advanceTo(now: Date): void {
    while (this.getNextCupKickoff() <= addMinutes(now, CUP_LISTING_MINUTES)) this.scheduleCupMatch();
    this.store.advanceClocks(now);
  }

  /** Schedules one round a week. Today's round is left to the featured matches. */
  private scheduleRounds({ competition, teams, pastRoundCount }: RoundPlan): void {
    for (let roundIndex = 0; roundIndex < pastRoundCount + FUTURE_ROUND_COUNT; roundIndex++) {
      const weekOffset = roundIndex - pastRoundCount + (roundIndex < pastRoundCount ? 0 : 1);
      getRoundPairs(teams, roundIndex).forEach((pair, index) => {
        const day = addDays(this.startedAt, weekOffset * 7 + Math.floor(index / KICKOFF_TIMES.length));
        const kickoffUtc = set(day, { ...KICKOFF_TIMES[index % KICKOFF_TIMES.length] }).toISOString();
        const id = `${competition.id}-${roundIndex + 1}-${index + 1}`;
        this.store.scheduleMatch(generateMatch({ id, competition, kickoffUtc, ...pair }));
      });
    }
  }

  private scheduleFeaturedMatch(id: string, featured: FeaturedMatch): void {
    const { homeTeamId, awayTeamId, kickoffMinutes, isPostponed, ...playOptions } = featured;
    this.store.scheduleMatch(
      generateMatch({
        id,
        competition: getTeamCompetition(homeTeamId),
        homeTeam: getTeam(homeTeamId),
        awayTeam: getTeam(awayTeamId),
        kickoffUtc: addMinutes(this.startedAt, kickoffMinutes).toISOString(),
        ...playOptions,
      }),
    );
    if (isPostponed) {
      this.store.stopClock(id);
      this.store.getMatch(id).setStatus('postponed');
    }
  }

  private getNextCupKickoff(): Date {
    return addMinutes(this.startedAt, CUP_FIRST_KICKOFF_MINUTES + this.cupMatchCount * CUP_INTERVAL_MINUTES);
  }

  /** The same pairs repeat, so that no team has two matches in play. */
  private scheduleCupMatch(): void {
    const { competition, teams } = MERIDIAN_CUP;
    const pairs = getRoundPairs(teams, 1);
    const kickoffUtc = this.getNextCupKickoff().toISOString();
    const pair = pairs[this.cupMatchCount % pairs.length];
    const id = `${competition.id}-today-${++this.cupMatchCount}`;
    this.store.scheduleMatch(generateMatch({ id, competition, kickoffUtc, ...pair }));
  }
}
