import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fonts, spacing } from '@/config/theme';
import type { AnalyzedEvent, EventCategory } from '@/stats';

import { Icon, Text } from '../ui';
import { listLegendItems, listTotalItems, type LegendItem } from './legendItems';
import { MarkGlyph } from './MarkGlyph';
import type { PitchView } from './projection';

const FONT_SIZE = 13;
const LINE_HEIGHT = 18;

function getFontStyle(scale: number): { fontSize: number; lineHeight: number } {
  return { fontSize: FONT_SIZE * scale, lineHeight: LINE_HEIGHT * scale };
}

const LegendEntry = memo(function LegendEntry({ count, label, ...glyph }: LegendItem & { scale: number }) {
  return (
    <View style={[styles.entry, { gap: 5 * glyph.scale }]}>
      <MarkGlyph {...glyph} />
      <Text tone="secondaryText" style={getFontStyle(glyph.scale)}>
        <Text style={[styles.count, getFontStyle(glyph.scale)]}>{count}</Text> {label}
      </Text>
    </View>
  );
});

function LegendEntries({ items, scale }: { items: LegendItem[]; scale: number }): ReactElement {
  return (
    <View style={[styles.entries, { columnGap: spacing.ms * scale, minHeight: LINE_HEIGHT * scale }]}>
      {items.map((item, index) => (
        <LegendEntry key={index} {...item} scale={scale} />
      ))}
    </View>
  );
}

interface LegendProps {
  events: readonly AnalyzedEvent[];
  categories: readonly EventCategory[];
  /** With more categories than this, the legend gives only each category's total. */
  maxRowCount?: number;
  scale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Counts `events` by outcome, one row for each of `categories`. */
export function Legend({ events, categories, maxRowCount = 3, scale = 1, style }: LegendProps): ReactElement {
  const { t } = useTranslation();
  if (categories.length > maxRowCount) {
    return (
      <View testID="legend" style={[styles.row, style]}>
        <LegendEntries items={listTotalItems(events, categories)} scale={scale} />
      </View>
    );
  }
  return (
    <View testID="legend" style={[{ gap: 6 * scale }, style]}>
      {categories.map((category) => (
        <View key={category} style={styles.row}>
          {categories.length > 1 && (
            <Text
              variant="captionMedium"
              numberOfLines={1}
              style={[getFontStyle(scale), { width: 92 * scale }]}
            >
              {t(`pitch.category.${category}`)}
            </Text>
          )}
          <LegendEntries items={listLegendItems(events, category)} scale={scale} />
        </View>
      ))}
    </View>
  );
}

interface AttackLabelProps {
  view: PitchView;
  /** Overrides the secondary text colour, for a label on the pitch. */
  colour?: string;
}

/** Says which way the team attacks in `view`. */
export const AttackLabel = memo(function AttackLabel({ view, colour }: AttackLabelProps): ReactElement {
  const { t } = useTranslation();
  const icon = view === 'horizontal' ? 'arrow-forward' : 'arrow-up';
  return (
    <View aria-hidden style={[styles.entry, styles.attack]}>
      <Text variant="small" tone="secondaryText" colour={colour}>
        {t('pitch.attack')}
      </Text>
      <Icon name={icon} size={13} tone="secondaryText" colour={colour} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  entries: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center' },
  count: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
  attack: { gap: spacing.xs },
});
