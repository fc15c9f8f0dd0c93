import { RealTimeClock } from './RealTimeClock';
import type { FeedCompetition, MatchFile } from './records';
import { ServedMatch } from './ServedMatch';

export class NotFoundError extends Error {}

/** Every match that the stand-in serves. A competition exists while it has a match. */
export class FeedStore {
  private readonly matches = new Map<string, ServedMatch>();
  private readonly clocks = new Map<string, RealTimeClock>();

  addMatch(match: ServedMatch): void {
    this.matches.set(match.file.match.id, match);
  }

  /** Adds a match that follows the real clock from its kick-off. */
  scheduleMatch(script: MatchFile): void {
    const match = ServedMatch.fromScript(script);
    this.addMatch(match);
    this.clocks.set(script.match.id, new RealTimeClock(match, script));
  }

  stopClock(matchId: string): void {
    this.clocks.delete(matchId);
  }

  advanceClocks(now: Date): void {
    for (const clock of this.clocks.values()) clock.advanceTo(now);
  }

  getMatch(matchId: string): ServedMatch {
    const match = this.matches.get(matchId);
    if (!match) throw new NotFoundError(`No match has id "${matchId}".`);
    return match;
  }

  listFiles(): MatchFile[] {
    return [...this.matches.values()].map(({ file }) => file);
  }

  listCompetitions(): FeedCompetition[] {
    return [...new Map(this.listFiles().map(({ competition }) => [competition.id, competition])).values()];
  }
}
