import { EventMarks, getChalkboardView, Pitch, ZoneHighlight } from '@/components/pitch';
import type { MatchData } from '@/hooks/useMatch';
import { i18n } from '@/i18n';
import { selectEvents, type AnalyzedEvent, type EventFilter, type MinuteRange } from '@/stats';
import { joinDetails } from '@/utils/joinDetails';

import { Ripples, RIPPLE_DURATION } from '../card/Ripples';
import { listEventFigures } from './eventFigures';
import { getParticipant } from './participant';
import { createPlayback } from './playback';
import type { Panel } from './types';

/** On a board with more events than this, only goals ripple. */
const MAX_RIPPLING_EVENT_COUNT = 80;
/** As a share of the whole animation. */
const GOAL_CAPTION_DURATION = 0.17;

export interface EventPanel extends Panel {
  events: AnalyzedEvent[];
}

function describeGoal(data: MatchData, { teamId, playerId }: AnalyzedEvent): string {
  return i18n.t('share.goalCaption', { name: getParticipant(data, teamId, playerId).shortName });
}

/** A chalkboard whose events appear in match order. */
export function buildEventPanel(data: MatchData, filter: EventFilter, range: MinuteRange): EventPanel {
  const { analysis } = data;
  const events = selectEvents(analysis, filter, range);
  const playback = createPlayback(analysis, range);
  const ripplingEvents = events.filter(
    ({ type }) => type === 'goal' || events.length <= MAX_RIPPLING_EVENT_COUNT,
  );
  return {
    events,
    view: getChalkboardView(analysis, filter),
    getFrame(progress) {
      const visibleEvents = selectEvents(playback.getAnalysis(progress), filter, range);
      const ripples = ripplingEvents
        .map((event) => ({ event, age: (progress - playback.getStartProgress(event)) / RIPPLE_DURATION }))
        .filter(({ age }) => age >= 0 && age < 1 && progress < 1);
      const clock = playback.getClock(progress);
      const recentGoal = visibleEvents
        .filter(
          (event) =>
            event.type === 'goal' && progress < playback.getStartProgress(event) + GOAL_CAPTION_DURATION,
        )
        .pop();
      return {
        clock: clock && joinDetails([clock, recentGoal && describeGoal(data, recentGoal)]),
        figures: listEventFigures(events, visibleEvents, filter),
        renderBoard: (projection) => (
          <Pitch projection={projection}>
            {filter.zone && <ZoneHighlight area={filter.zone.area} projection={projection} />}
            <EventMarks events={events} projection={projection} visibleCount={visibleEvents.length} />
            {ripples.length > 0 && <Ripples ripples={ripples} events={events} projection={projection} />}
          </Pitch>
        ),
      };
    },
  };
}
