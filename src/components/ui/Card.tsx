import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  /** Draws a line between the children. */
  isDivided?: boolean;
}

export function Card({ isPadded, isDivided, style, children, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...props}>
      {isDivided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({ isFirst, isLast, style, ...props }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom, style]} {...props} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colours }) => ({
  card: {
    backgroundColor: colours.surface,
    borderColor: colours.border,
    borderWidth: 1,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  padded: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms, gap: spacing.ms },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colours.border },
}));
