import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/api/generated';
import { Icon, Text, Touchable } from '@/components/ui';
import { Toggle } from '@/components/ui/Toggle';
import { MIN_TOUCH_SIZE, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useFollowActions, type FollowedMatch } from '@/hooks/useFollowing';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePreference } from '@/hooks/usePreference';
import { formatMatchTitle, hasStarted } from '@/utils/matchStatus';

const ALERTS = {
  kickoff: { icon: 'notifications-outline', field: 'notifyKickoff', preference: 'isKickoffAlertEnabled' },
  goal: { icon: 'football-outline', field: 'notifyGoals', preference: 'isGoalAlertEnabled' },
} as const;

interface AlertSwitchesProps {
  followedMatch: FollowedMatch;
  match: Match;
}

/** The alerts that a followed match can still raise. */
export function AlertSwitches(props: AlertSwitchesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.switches}>
      {!hasStarted(props.match) && (
        <>
          <AlertSwitch kind="kickoff" {...props} />
          <View style={styles.separator} />
        </>
      )}
      <AlertSwitch kind="goal" {...props} />
    </View>
  );
}

function AlertSwitch({
  kind,
  followedMatch,
  match,
}: AlertSwitchesProps & { kind: keyof typeof ALERTS }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, field, preference } = ALERTS[kind];
  const [isEnabledInSettings] = usePreference(preference);
  const { saveFollowedMatch } = useFollowActions();
  const hasRoomForIcon = !useIsNarrow();
  const isOn = followedMatch[field];
  const title = t(`following.alertKinds.${kind}`);
  const warning = isOn && !isEnabledInSettings ? t('saved.matches.alertsOff') : undefined;

  return (
    <Touchable
      role="switch"
      label={`${title}, ${formatMatchTitle(match)}`}
      accessibilityHint={warning}
      aria-checked={isOn}
      pressEffect="highlight"
      onPress={() => void saveFollowedMatch({ ...followedMatch, [field]: !isOn })}
      style={styles.switch}
    >
      {hasRoomForIcon && <Icon name={icon} size={17} tone="secondaryText" />}
      <View style={styles.labels}>
        <Text variant="captionMedium">{title}</Text>
        {warning && (
          <Text variant="small" tone="warning">
            {warning}
          </Text>
        )}
      </View>
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colours }) => ({
  switches: { flexDirection: 'row', borderTopWidth: 1, borderColor: colours.border },
  separator: { width: 1, backgroundColor: colours.border },
  switch: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.ms,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1 },
}));
