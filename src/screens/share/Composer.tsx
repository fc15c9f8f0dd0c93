import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  Icon,
  IconButton,
  ScreenFooter,
  ScreenScrollView,
  SegmentedControl,
  Text,
  type IconName,
} from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/config/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { usePreference } from '@/hooks/usePreference';

import { ShareCard } from './card/ShareCard';
import { CardPreview } from './CardPreview';
import {
  ANIMATION_SECONDS,
  getFrameProgress,
  OUTPUT_SIZES,
  type Aspect,
  type MediaKind,
} from './export/format';
import { useCardFrames } from './export/useCardFrames';
import { useExport } from './export/useExport';
import { ExportControls } from './ExportControls';
import type { Scene } from './scenes/types';
import { ShareTextCard } from './ShareTextCard';

const KIND_ICONS: Record<MediaKind, IconName> = { image: 'image-outline', animation: 'film-outline' };
const KINDS: MediaKind[] = ['image', 'animation'];
const ASPECTS: Aspect[] = ['square', 'wide'];
const SIDEBAR_WIDTH = 340;
/** The share of a tablet's height that the preview may take. */
const MAX_PREVIEW_HEIGHT_RATIO = 0.8;

export function Composer({ scene }: { scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const [kind, setKind] = useState<MediaKind>('image');
  const [aspect, setAspect] = useState<Aspect>('square');
  const [hasCredit, setHasCredit] = usePreference('isCreditEnabled');
  const options = useMemo(() => ({ kind, aspect, hasCredit }), [kind, aspect, hasCredit]);
  const frames = useCardFrames();
  const exporter = useExport(options, scene.fileStem, frames);
  const progress = getFrameProgress(frames.frameIndex);
  const outputSize = OUTPUT_SIZES[aspect];

  function selectKind(newKind: MediaKind): void {
    if (newKind === kind) return;
    setKind(newKind);
    if (newKind === 'animation' && !isMotionReduced && !exporter.isRendering) frames.play();
    else frames.showFinalFrame();
  }

  const kindControl = (
    <SegmentedControl
      value={kind}
      onChange={selectKind}
      segments={KINDS.map((value) => ({
        value,
        label: t(`share.kinds.${value}`),
        leading: <Icon name={KIND_ICONS[value]} size={16} tone={value === kind ? 'text' : 'secondaryText'} />,
      }))}
    />
  );
  const preview = (
    <CardPreview aspect={aspect} cardRef={frames.cardRef} summary={scene.text}>
      {(size) => <ShareCard scene={scene} progress={progress} size={size} hasCredit={hasCredit} />}
    </CardPreview>
  );
  const formatRow = (
    <View style={styles.formatRow}>
      <SegmentedControl
        value={aspect}
        onChange={setAspect}
        segments={ASPECTS.map((value) => ({ value, label: t(`share.aspects.${value}`) }))}
        style={styles.aspects}
      />
      <Text variant="small" tone="secondaryText" align="right" style={styles.grow}>
        {t(`share.captions.${kind}`, { ...outputSize, seconds: ANIMATION_SECONDS })}
      </Text>
      {kind === 'animation' && (
        <IconButton
          icon={progress < 1 ? 'stop' : 'play'}
          label={t(progress < 1 ? 'share.stopPreview' : 'share.playPreview')}
          size={16}
          isFilled
          isDisabled={exporter.isRendering}
          onPress={progress < 1 ? frames.showFinalFrame : frames.play}
        />
      )}
    </View>
  );
  const textCard = <ShareTextCard text={scene.text} hasCredit={hasCredit} onCreditChange={setHasCredit} />;
  const controls = (
    <ExportControls
      exporter={exporter}
      videoProgress={exporter.isRendering && kind === 'animation' ? progress : null}
    />
  );

  if (isWide) {
    const maxWidth = (windowHeight * MAX_PREVIEW_HEIGHT_RATIO * outputSize.width) / outputSize.height;
    return (
      <ScreenScrollView hasBottomInset>
        <View style={styles.columns}>
          <View style={[styles.grow, { maxWidth }]}>{preview}</View>
          <View style={styles.sidebar}>
            {kindControl}
            {formatRow}
            {textCard}
            {controls}
          </View>
        </View>
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {kindControl}
        {preview}
        {formatRow}
        {textCard}
      </ScreenScrollView>
      <ScreenFooter>{controls}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  formatRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  aspects: { width: 140 },
  grow: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center', gap: spacing.lg },
  sidebar: { width: SIDEBAR_WIDTH, gap: spacing.ms },
});
