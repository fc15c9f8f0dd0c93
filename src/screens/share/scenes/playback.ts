import {
  formatMinuteLabel,
  isInRange,
  type AnalyzedEvent,
  type MatchAnalysis,
  type MinuteRange,
} from '@/stats';

/** Replays a range of a match. All its events, of both teams, set the pace, so the clock runs about evenly. */
export interface Playback {
  /** The match as far as `progress`, for any function of `@/stats`. */
  getAnalysis: (progress: number) => MatchAnalysis;
  /** Null once the replay has ended. */
  getClock: (progress: number) => string | null;
  /** The progress from which `event` has happened. */
  getStartProgress: (event: AnalyzedEvent) => number;
}

export function createPlayback(analysis: MatchAnalysis, range: MinuteRange): Playback {
  const events = analysis.events.filter(({ rangeMinute }) => isInRange(rangeMinute, range));
  const indexByEvent = new Map(events.map((event, index) => [event, index]));
  // Earlier events stay in the analysis, since substitutions before the range decide who is on the pitch.
  const earlierCount = events[0] ? analysis.events.indexOf(events[0]) : 0;
  const getPlayedCount = (progress: number): number => Math.floor(progress * events.length);
  return {
    getAnalysis: (progress) =>
      progress >= 1
        ? analysis
        : { ...analysis, events: analysis.events.slice(0, earlierCount + getPlayedCount(progress)) },
    getClock(progress) {
      const latestEvent = events[Math.max(getPlayedCount(progress) - 1, 0)];
      return latestEvent && progress < 1 ? formatMinuteLabel(latestEvent) : null;
    },
    getStartProgress: (event) => ((indexByEvent.get(event) ?? 0) + 1) / events.length,
  };
}
