import type { MatchData } from '@/hooks/useMatch';
import type { EventFilter } from '@/stats';

export interface FilterProps {
  data: MatchData;
  filter: EventFilter;
  onFilterChange: (filter: EventFilter) => void;
}

export interface SelectionProps {
  selectedEventId: string | undefined;
  /** Called with undefined to clear the selection. */
  onSelectEvent: (eventId: string | undefined) => void;
}
