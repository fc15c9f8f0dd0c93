import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, type Colours } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  tone?: keyof Colours;
  /** Draws a disc behind the icon. */
  isFilled?: boolean;
  /** Adds a lock badge. */
  isLocked?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 22,
  tone,
  isFilled = false,
  isLocked = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.target}>
      <View style={isFilled && styles.disc}>
        <Icon name={icon} size={size} tone={tone} />
      </View>
      {isLocked && (
        <View style={styles.lockBadge}>
          <Icon name="lock-closed" size={9} tone="background" />
        </View>
      )}
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createStyles(({ colours }) => ({
  target: { ...centred, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  disc: { ...centred, width: 36, height: 36, borderRadius: radii.full, backgroundColor: colours.muted },
  lockBadge: {
    ...centred,
    position: 'absolute',
    right: 5,
    bottom: 6,
    width: 15,
    height: 15,
    borderRadius: radii.full,
    backgroundColor: colours.text,
  },
}));
