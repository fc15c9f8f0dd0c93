import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Match } from '@/api/generated';
import { TeamBackdrop } from '@/components/match/TeamBackdrop';
import { TeamBadge } from '@/components/match/TeamBadge';
import { TvDelayChip } from '@/components/network/TvDelayChip';
import { IconButton, LiveDot } from '@/components/ui';
import { createStyles } from '@/context/ThemeContext';
import { useMatchColours } from '@/hooks/useMatchColours';
import { useMatchStatus } from '@/hooks/useMatchStatus';
import { formatMatchTitle, isInPlay } from '@/utils/matchStatus';

import { hasLongTeamName, useLayout } from './layout';
import { ScaledFigure, ScaledText } from './ScaledText';

/** The bar above every panel. The score panel has the score itself, so there the bar names the competition. */
export function ScoreBar({ match, hasScore }: { match: Match; hasScore: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { scale } = useLayout();
  const colours = useMatchColours(match);
  const { kind, shortLabel } = useMatchStatus(match);
  const gap = 16 * scale;
  return (
    <View style={[styles.bar, { paddingTop: insets.top, paddingHorizontal: 24 * scale }]}>
      <TeamBackdrop leftColour={colours.home.fill} rightColour={colours.away.fill} isFading={false} />
      <View style={[styles.side, { gap: gap / 2, height: 120 * scale }]}>
        {kind === 'running' && <LiveDot size={24 * scale} />}
        <ScaledFigure
          size={shortLabel.length > 6 ? 26 : 54}
          tone={kind === 'running' || kind === 'interval' ? 'primary' : 'tintedText'}
          numberOfLines={2}
          style={styles.status}
        >
          {shortLabel}
        </ScaledFigure>
      </View>
      {hasScore ? (
        <BarScore match={match} />
      ) : (
        <ScaledText size={28} variant="bodyStrong" align="center" style={styles.centre}>
          {match.competition.name}
        </ScaledText>
      )}
      <View style={[styles.side, styles.actions]}>
        {isInPlay(match) && <TvDelayChip isAlwaysVisible />}
        <IconButton icon="close" isFilled label={t('common.close')} onPress={navigation.goBack} />
      </View>
    </View>
  );
}

function BarScore({ match }: { match: Match }): ReactElement {
  const styles = useStyles();
  const { scale, isPortrait } = useLayout();
  const colours = useMatchColours(match);
  const renderName = (name: string, align: 'left' | 'right'): ReactElement | false =>
    !isPortrait && (
      <ScaledFigure size={hasLongTeamName(match) ? 32 : 42} align={align} style={styles.name}>
        {name}
      </ScaledFigure>
    );
  return (
    <View
      accessible
      role="heading"
      aria-label={formatMatchTitle(match)}
      style={[styles.centre, styles.score, { gap: 16 * scale }]}
    >
      {renderName(match.homeTeam.shortName, 'right')}
      <TeamBadge team={match.homeTeam} colours={colours.home} size={54 * scale} />
      <ScaledFigure size={isPortrait ? 72 : 92}>
        {match.homeScore} – {match.awayScore}
      </ScaledFigure>
      <TeamBadge team={match.awayTeam} colours={colours.away} size={54 * scale} />
      {renderName(match.awayTeam.shortName, 'left')}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colours.border },
  side: { width: '16%', flexDirection: 'row', alignItems: 'center' },
  actions: { width: 'auto', minWidth: '16%', justifyContent: 'flex-end', gap: 4 },
  status: { flexShrink: 1 },
  centre: { flex: 1 },
  score: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, textTransform: 'uppercase' },
}));
