import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pitchColours } from '@/config/theme';

import type { NamedPanel, Panel } from '../scenes/types';
import { CardBoard } from './CardBoard';
import { FigureColumn, FigureRow } from './CardFigures';
import { CardEmblem } from './CardHeader';
import { CardText } from './CardText';
import { useCardUnit } from './cardUnit';

// Each layout fills the 278 card units under the header. All lengths here are in card units.

interface LayoutProps<PanelType> {
  panels: PanelType;
  progress: number;
  /** The credit, which a wide card has in its header instead. */
  logo: ReactNode;
}

export function SquareSingleLayout({ panels: [panel], progress, logo }: LayoutProps<[Panel]>): ReactElement {
  const unit = useCardUnit();
  const frame = panel.getFrame(progress);
  return (
    <>
      <CardBoard panel={panel} frame={frame} width={332} />
      <View style={[styles.row, styles.grow, { gap: 6 * unit }]}>
        <FigureRow figures={frame.figures} />
        {logo}
      </View>
    </>
  );
}

export function WideSingleLayout({
  panels: [panel],
  progress,
}: Omit<LayoutProps<[Panel]>, 'logo'>): ReactElement {
  const unit = useCardUnit();
  const frame = panel.getFrame(progress);
  return (
    <View style={[styles.row, { gap: 22 * unit }]}>
      <CardBoard panel={panel} frame={frame} width={415} />
      <View style={styles.grow}>
        <FigureColumn figures={frame.figures} height={278} />
      </View>
    </View>
  );
}

export function SquarePairLayout({ panels, progress, logo }: LayoutProps<NamedPanel[]>): ReactElement {
  const unit = useCardUnit();
  return (
    <View style={{ gap: 5 * unit }}>
      {panels.map((panel, index) => {
        const frame = panel.getFrame(progress);
        return (
          <View key={index} style={[styles.row, { gap: 10 * unit }]}>
            <CardBoard panel={panel} frame={frame} width={194} />
            <View style={styles.grow}>
              <PanelName panel={panel} />
              <FigureColumn figures={frame.figures} height={96} />
            </View>
          </View>
        );
      })}
      <View style={styles.end}>{logo}</View>
    </View>
  );
}

export function WidePairLayout({ panels, progress }: Omit<LayoutProps<NamedPanel[]>, 'logo'>): ReactElement {
  const unit = useCardUnit();
  return (
    <View style={[styles.columns, styles.grow]}>
      {panels.map((panel, index) => {
        const frame = panel.getFrame(progress);
        return (
          <View key={index} style={{ width: 300 * unit, gap: 2 * unit }}>
            <PanelName panel={panel} />
            <CardBoard panel={panel} frame={frame} width={300} />
            <FigureRow figures={frame.figures} />
          </View>
        );
      })}
    </View>
  );
}

function PanelName({ panel: { name, detail, emblem } }: { panel: NamedPanel }): ReactElement {
  const unit = useCardUnit();
  return (
    <View style={[styles.row, { height: 28 * unit, gap: 6 * unit }]}>
      {emblem && <CardEmblem emblem={emblem} size={23} />}
      <View style={styles.grow}>
        <CardText font="figureBold" size={detail ? 13 : 15}>
          {name.toUpperCase()}
        </CardText>
        {detail !== undefined && (
          <CardText size={7.5} colour={pitchColours.label}>
            {detail}
          </CardText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  columns: { flexDirection: 'row', justifyContent: 'space-between' },
  grow: { flex: 1 },
  end: { alignItems: 'flex-end' },
});
