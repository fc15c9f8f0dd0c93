import type { ReactElement } from 'react';

import { EventMarks, SelectedMark, ZoneHighlight, type Mark, type PitchProjection } from '@/components/pitch';
import type { AnalyzedEvent, ZoneFilter } from '@/stats';

interface DrawingProps {
  events: readonly AnalyzedEvent[];
  zone: ZoneFilter | undefined;
  selectedMark: Mark | undefined;
  projection: PitchProjection;
  zoom?: number;
}

/** What a chalkboard draws over the pitch markings. */
export function Drawing({ events, zone, selectedMark, projection, zoom }: DrawingProps): ReactElement {
  return (
    <>
      {zone && <ZoneHighlight area={zone.area} projection={projection} />}
      <EventMarks events={events} projection={projection} zoom={zoom} />
      {selectedMark && <SelectedMark mark={selectedMark} projection={projection} />}
    </>
  );
}
