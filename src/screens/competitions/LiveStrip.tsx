import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { Card, Icon, LiveDot, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { useIsOffline } from '@/hooks/useIsOffline';

import { LiveCard } from './LiveCard';

interface LiveStripProps {
  /** Undefined until the list has loaded. */
  matches: Match[] | undefined;
  trailing: ReactNode;
}

export function LiveStrip({ matches, trailing }: LiveStripProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!matches) return null;
  return (
    <>
      <View style={styles.heading}>
        {matches.length > 0 && !isOffline && <LiveDot />}
        <Text role="heading" variant="heading" style={styles.fill}>
          {t('browse.liveNow')}
        </Text>
        {trailing}
        {matches.length > 0 && (
          <Text variant="caption" tone="secondaryText">
            {t('browse.matchCount', { count: matches.length })}
          </Text>
        )}
      </View>
      {matches.length === 0 ? (
        <Card isPadded style={styles.empty}>
          <Icon name="time-outline" tone="secondaryText" />
          <Text variant="caption" tone="secondaryText" style={styles.fill}>
            {t('browse.nothingLive')}
          </Text>
        </Card>
      ) : (
        <View style={styles.strip}>
          <FlashList
            horizontal
            showsHorizontalScrollIndicator={false}
            data={matches}
            keyExtractor={(match) => match.id}
            renderItem={({ item }) => <LiveCard match={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.stripContent}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  empty: { flexDirection: 'row', alignItems: 'center' },
  strip: { marginHorizontal: -spacing.md },
  stripContent: { paddingLeft: spacing.md, paddingRight: spacing.sm },
});
