import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import type { MatchData } from '@/hooks/useMatch';
import type { MatchColours } from '@/hooks/useMatchColours';
import { isInRange, type MinuteRange } from '@/stats';
import type { TeamColours } from '@/utils/teamColours';

import type { PositionedMarker } from './chartLayout';
import { describeMarker } from './markerDescriptions';
import { MarkerIcon } from './MarkerIcon';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface BandMarkersProps {
  data: MatchData;
  markers: readonly PositionedMarker[];
  colours: MatchColours;
  range: MinuteRange;
  selectedEventId?: string | null;
  onSelect?: (eventId: string) => void;
}

/** The markers as accessible views. The chart hit-tests taps by distance, as markers can be crowded. */
export function BandMarkers({
  data,
  markers,
  colours,
  range,
  selectedEventId,
  onSelect,
}: BandMarkersProps): ReactElement[] {
  return markers.map((marker) => (
    <BandMarker
      key={marker.event.id}
      data={data}
      marker={marker}
      colours={marker.isHome ? colours.home : colours.away}
      isDimmed={marker.lane !== 'track' && !isInRange(marker.event.rangeMinute, range)}
      isSelected={marker.event.id === selectedEventId}
      onSelect={onSelect}
    />
  ));
}

interface BandMarkerProps extends Pick<BandMarkersProps, 'data' | 'onSelect'> {
  marker: PositionedMarker;
  colours: TeamColours;
  isDimmed: boolean;
  isSelected: boolean;
}

const BandMarker = memo(function BandMarker({
  data,
  marker,
  colours,
  isDimmed,
  isSelected,
  onSelect,
}: BandMarkerProps): ReactElement {
  const styles = useStyles();
  const { x, y, size, lane, kind, event } = marker;
  const selectMarker = onSelect && (() => onSelect(event.id));
  return (
    <View
      accessible
      role={onSelect ? 'button' : 'img'}
      aria-label={describeMarker(data, marker)}
      accessibilityActions={onSelect && ACTIVATE_ACTIONS}
      // TalkBack's double tap is the action, and VoiceOver's is the tap.
      onAccessibilityAction={selectMarker}
      onAccessibilityTap={selectMarker}
      style={[
        styles.marker,
        { left: x - size / 2, top: y - size / 2, width: size, height: size },
        isSelected ? styles.selected : isDimmed && styles.dimmed,
      ]}
    >
      {isSelected && <View style={styles.ring} />}
      {(lane !== 'track' || isSelected) && (
        <View>
          <MarkerIcon kind={kind} colours={colours} size={size} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colours }) => ({
  marker: { position: 'absolute' },
  dimmed: { opacity: 0.4 },
  selected: { zIndex: 1, transform: [{ scale: 1.2 }] },
  ring: {
    position: 'absolute',
    inset: -4,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colours.text,
    backgroundColor: colours.surface,
  },
}));
