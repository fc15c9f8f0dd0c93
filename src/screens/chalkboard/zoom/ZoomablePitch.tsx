import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import {
  getPitchAspectRatio,
  PitchMarkings,
  useProjection,
  type ChalkboardView,
  type Point,
} from '@/components/pitch';
import { IconButton } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { Size } from '@/hooks/useLayoutSize';
import type { AnalyzedEvent, ZoneFilter } from '@/stats';

import { Drawing } from '../Drawing';
import { findSelectedMark, findTappedEventId } from '../selection';
import type { SelectionProps } from '../types';
import { useViewport, useViewportGesture } from './useViewport';
import { getZoomStep, MAX_ZOOM, MIN_ZOOM, revealPoint, toDrawingPoint, zoomViewport } from './viewport';

const BUTTON_ZOOM_FACTOR = 2;

interface ZoomablePitchProps extends SelectionProps {
  frame: Size;
  view: ChalkboardView;
  events: readonly AnalyzedEvent[];
  zone: ZoneFilter | undefined;
  summary: string;
}

/** Zooms by changing the SVG's view box, which stays sharp where a scaled view would blur. */
export function ZoomablePitch({
  frame,
  view,
  events,
  zone,
  summary,
  selectedEventId,
  onSelectEvent,
}: ZoomablePitchProps): ReactElement {
  const { t } = useTranslation();
  const width = Math.min(frame.width, frame.height * getPitchAspectRatio(view.view, view.depthMetres));
  const unzoomedProjection = useProjection({ ...view, width });
  const [viewport, updateViewport] = useViewport({ frame, drawing: unzoomedProjection });
  const { x, y, zoom } = viewport;
  const zoomStep = getZoomStep(zoom);
  // Marks keep their size on screen while the pitch grows, which pulls a crowd apart.
  const markScale = unzoomedProjection.markScale / zoomStep;
  const projection = useProjection({ ...view, width, markScale });
  const selectedMark = findSelectedMark(events, projection, selectedEventId);

  const tappedEventIdRef = useRef<string>(undefined);
  const handleTap = (framePoint: Point): void => {
    tappedEventIdRef.current = findTappedEventId(
      events,
      projection,
      toDrawingPoint(viewport, framePoint),
      zoom,
    );
    onSelectEvent(tappedEventIdRef.current);
  };
  const gesture = useViewportGesture(updateViewport, handleTap);

  // A tapped mark is already in view, and must not move from under the finger.
  const revealSelectedMark = useLatestCallback(() => {
    const wasTapped = tappedEventIdRef.current === selectedEventId;
    tappedEventIdRef.current = undefined;
    if (selectedMark && !wasTapped)
      updateViewport((current) => revealPoint(current, selectedMark.start, frame));
  });
  useEffect(revealSelectedMark, [selectedEventId, revealSelectedMark]);

  const zoomAtCentre = (factor: number): void =>
    updateViewport((current) => zoomViewport(current, factor, { x: frame.width / 2, y: frame.height / 2 }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={summary} testID="zoom-pitch" collapsable={false}>
          <Svg {...frame} viewBox={`${x} ${y} ${frame.width / zoom} ${frame.height / zoom}`}>
            <PitchMarkings projection={projection} />
            <Drawing
              events={events}
              zone={zone}
              selectedMark={selectedMark}
              projection={projection}
              zoom={zoomStep}
            />
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="add"
          label={t('chalkboard.zoom.in')}
          isFilled
          isDisabled={zoom >= MAX_ZOOM}
          onPress={() => zoomAtCentre(BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="remove"
          label={t('chalkboard.zoom.out')}
          isFilled
          isDisabled={zoom <= MIN_ZOOM}
          onPress={() => zoomAtCentre(1 / BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
