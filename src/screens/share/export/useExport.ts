import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { ExportedFile } from '@/services/media';

import type { CardOptions } from './format';
import { renderFile } from './renderFile';
import type { CardFrames } from './useCardFrames';

export type Destination = 'shareSheet' | 'photoLibrary';

export type ExportOutcome =
  | 'saved'
  | 'permissionDenied'
  | 'imageFailed'
  | 'animationFailed'
  | 'shareSheetFailed'
  | 'photoLibraryFailed';

export interface Exporter {
  /** Where the export in progress is going, or null without one. */
  activeDestination: Destination | null;
  isRendering: boolean;
  /** What to tell the user about the last export with the current options. */
  outcome: ExportOutcome | null;
  exportTo: (destination: Destination) => Promise<void>;
  cancel: () => void;
}

/**
 * Renders the card and hands it over. The file is kept, and reused, until `options` change or the composer
 * closes, because a receiving app can read it after the share sheet has gone.
 */
export function useExport(options: CardOptions, fileStem: string, frames: CardFrames): Exporter {
  const { media } = useServices();
  const [activeDestination, setActiveDestination] = useState<Destination | null>(null);
  const [isRendering, setIsRendering] = useState(false);
  const [result, setResult] = useState<{ outcome: ExportOutcome | null; options: CardOptions } | null>(null);
  const activeExport = useRef<AbortController>(null);
  const renderedFile = useRef<ExportedFile>(null);

  useEffect(
    () => () => {
      activeExport.current?.abort();
      renderedFile.current = null;
      media.exportDirectory.deleteFiles();
    },
    [media, options],
  );

  /** Resolves to null when rendering fails or is cancelled. */
  async function renderCard(signal: AbortSignal): Promise<ExportedFile | null> {
    setIsRendering(true);
    const request = { ...options, fileStem, signal, drawFrame: frames.drawFrame };
    const file = await renderFile(media, request).catch(() => null);
    setIsRendering(false);
    frames.showFinalFrame();
    return file;
  }

  async function deliverFile(destination: Destination, signal: AbortSignal): Promise<ExportOutcome | null> {
    if (destination === 'photoLibrary' && !(await media.photoLibrary.requestPermission())) {
      return 'permissionDenied';
    }
    if (signal.aborted) return null;
    renderedFile.current ??= await renderCard(signal);
    if (!renderedFile.current) return signal.aborted ? null : `${options.kind}Failed`;
    if (destination === 'shareSheet') {
      await media.shareSheet.shareFile(renderedFile.current);
      return null;
    }
    await media.photoLibrary.saveFile(renderedFile.current);
    return 'saved';
  }

  async function exportTo(destination: Destination): Promise<void> {
    if (activeExport.current) return;
    activeExport.current = new AbortController();
    setActiveDestination(destination);
    setResult(null);
    const outcome = await deliverFile(destination, activeExport.current.signal).catch(
      () => `${destination}Failed` as const,
    );
    activeExport.current = null;
    setActiveDestination(null);
    setResult({ outcome, options });
  }

  return {
    activeDestination,
    isRendering,
    outcome: result?.options === options ? result.outcome : null,
    exportTo,
    cancel: () => activeExport.current?.abort(),
  };
}
