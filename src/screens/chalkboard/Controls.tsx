import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, Icon, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { useAccess } from '@/hooks/useAccess';
import { EVENT_CATEGORIES, type EventCategory } from '@/stats';

import { FREE_CATEGORY, listConditions, toggleCategory } from './filters';
import { FilterSheet } from './FilterSheet';
import { SubjectPicker } from './SubjectPicker';
import type { FilterProps } from './types';

const PAID_CATEGORIES = EVENT_CATEGORIES.filter((category) => category !== FREE_CATEGORY);

function CategoryChip({
  category,
  filter,
  onFilterChange,
}: FilterProps & { category: EventCategory }): ReactElement {
  const { t } = useTranslation();
  const { isUnlocked, requireAccess } = useAccess('chalkboards');
  const isSelected = filter.categories.includes(category);
  const unselectedIcon = isUnlocked ? undefined : 'lock-closed';

  const handlePress = (): void => {
    if (isUnlocked) onFilterChange(toggleCategory(filter, category));
    else if (!isSelected) requireAccess(() => onFilterChange({ ...filter, categories: [category] }));
  };

  return (
    <Chip
      role="checkbox"
      label={t(`pitch.category.${category}`)}
      icon={isSelected ? 'checkmark' : unselectedIcon}
      isSelected={isSelected}
      onPress={handlePress}
    />
  );
}

/** Everything that changes what the chalkboard shows, except the period. */
export const Controls = memo(function Controls(props: FilterProps): ReactElement {
  const { data, filter, onFilterChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isUnlocked, requireAccess } = useAccess('chalkboards');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const conditions = listConditions(filter, data.playersById);
  const hasConditions = conditions.length > 0;

  return (
    <View style={styles.controls}>
      <SubjectPicker {...props} />
      <ChipRow>
        <Touchable
          label={t('chalkboard.filters.title')}
          hitSlop={6}
          onPress={() => requireAccess(() => setIsSheetOpen(true))}
          style={[styles.pill, styles.filterButton, hasConditions && styles.activePill]}
        >
          <Icon
            name={hasConditions ? 'options' : 'options-outline'}
            size={18}
            tone={hasConditions ? 'primary' : 'text'}
          />
          {!isUnlocked && <Icon name="lock-closed" size={12} tone="tintedText" />}
        </Touchable>
        {(isUnlocked ? EVENT_CATEGORIES : [FREE_CATEGORY, ...PAID_CATEGORIES]).map((category) => (
          <CategoryChip key={category} {...props} category={category} />
        ))}
      </ChipRow>
      {hasConditions && (
        <ChipRow>
          {conditions.map(({ key, label }) => (
            <Touchable
              key={key}
              label={t('chalkboard.removeCondition', { condition: label })}
              hitSlop={6}
              onPress={() => onFilterChange({ ...filter, [key]: undefined })}
              style={[styles.pill, styles.activePill]}
            >
              <Text variant="captionMedium">{label}</Text>
              <Icon name="close" size={15} tone="primary" />
            </Touchable>
          ))}
        </ChipRow>
      )}
      {isSheetOpen && isUnlocked && <FilterSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
});

const useStyles = createStyles(({ colours }) => ({
  controls: { gap: 10 },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  filterButton: { paddingHorizontal: 10 },
  activePill: { borderColor: colours.primary, backgroundColor: colours.primarySoft },
}));
