import type { ReactElement } from 'react';

import { EventMarks, Pitch, PitchFrame, summarizeEvents, type PitchView } from '@/components/pitch';
import type { AnalyzedEvent, EventCategory } from '@/stats';

interface SubjectBoardProps {
  name: string;
  events: AnalyzedEvent[];
  categories: EventCategory[];
  view: PitchView;
}

export function SubjectBoard({ name, events, categories, view }: SubjectBoardProps): ReactElement {
  return (
    <PitchFrame view={view}>
      {(projection) => (
        <Pitch projection={projection} summary={`${name}. ${summarizeEvents(events, categories)}`}>
          <EventMarks events={events} projection={projection} />
        </Pitch>
      )}
    </PitchFrame>
  );
}
