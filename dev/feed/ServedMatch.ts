import { compareClocks, getEventClock, getPeriodEndMinute, getRangeMinute, type MatchClock } from './periods';
import type { FeedEvent, MatchFile, MatchStatus, PossessionSample } from './records';
import { countGoals } from './score';

/** A match as the feed serves it now, with the part of its script that is still to be delivered. */
export class ServedMatch {
  /** The period of the match clock. `file.match.minute` holds its minute. */
  period = 1;
  private readonly eventsById: Map<string, FeedEvent>;

  private constructor(
    readonly file: MatchFile,
    private pendingEvents: FeedEvent[],
    private pendingSamples: PossessionSample[],
  ) {
    this.eventsById = new Map(file.events.map((event) => [event.id, event]));
  }

  /** Serves `file` exactly as it is, invalid records included. */
  static fromFile(file: MatchFile): ServedMatch {
    return new ServedMatch(file, [], []);
  }

  /** Starts as a scheduled match, and delivers the events of `script` as its clock advances. */
  static fromScript(script: MatchFile): ServedMatch {
    const match = {
      ...script.match,
      status: 'scheduled' as const,
      homeScore: 0,
      awayScore: 0,
      lastEventSeq: 0,
    };
    return new ServedMatch(
      { ...script, match, events: [], possession: [] },
      script.events,
      script.possession,
    );
  }

  get hasStarted(): boolean {
    return !['scheduled', 'postponed'].includes(this.file.match.status);
  }

  findEvent(eventId: string): FeedEvent | undefined {
    return this.eventsById.get(eventId);
  }

  /** Appends `event` to the log under the next seq. An id that is already there is a correction. */
  deliverEvent(event: Omit<FeedEvent, 'seq'>): FeedEvent {
    const { match, events } = this.file;
    const delivered = { ...event, seq: ++match.lastEventSeq };
    const previous = this.findEvent(event.id);
    const [addedHome, addedAway] = countGoals([delivered], match.homeTeamId);
    const [removedHome, removedAway] = countGoals(previous ? [previous] : [], match.homeTeamId);
    match.homeScore += addedHome - removedHome;
    match.awayScore += addedAway - removedAway;
    events.push(delivered);
    this.eventsById.set(delivered.id, delivered);
    return delivered;
  }

  /** Makes the match live at `clock`, and delivers its script up to there. */
  playUntil(clock: MatchClock): void {
    const nextIndex = this.pendingEvents.findIndex((event) => compareClocks(getEventClock(event), clock) > 0);
    const dueCount = nextIndex === -1 ? this.pendingEvents.length : nextIndex;
    for (const event of this.pendingEvents.slice(0, dueCount)) this.deliverEvent(event);
    this.pendingEvents = this.pendingEvents.slice(dueCount);

    const isPeriodOver = clock.seconds >= getPeriodEndMinute(clock.period) * 60;
    const lastSampleMinute = getRangeMinute(clock) - (isPeriodOver ? 0 : 1);
    this.file.possession.push(...this.pendingSamples.filter(({ minute }) => minute <= lastSampleMinute));
    this.pendingSamples = this.pendingSamples.filter(({ minute }) => minute > lastSampleMinute);

    this.period = clock.period;
    this.file.match.status = 'live';
    this.file.match.minute = Math.floor(clock.seconds / 60);
  }

  /** Delivers the first half for `halftime`, or the whole script for `finished`, and sets that status. */
  playUntilBreak(status: 'halftime' | 'finished'): void {
    const lastPeriod = Math.max(2, this.pendingEvents.at(-1)?.period ?? this.period);
    this.playUntil({ period: status === 'halftime' ? 1 : lastPeriod, seconds: Infinity });
    this.setStatus(status);
  }

  /** Sets `status` without delivering anything. */
  setStatus(status: MatchStatus): void {
    const { match } = this.file;
    match.status = status;
    if (status === 'live') match.minute ??= 0;
    else match.minute = status === 'halftime' ? getPeriodEndMinute(1) : null;
  }
}
