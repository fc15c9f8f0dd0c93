import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_SHAPES, MarkGlyph } from '@/components/pitch';
import { Icon, OptionRow, Sheet, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/context/ThemeContext';
import { i18n } from '@/i18n';
import { EVENT_CATEGORIES, type EventCategory } from '@/stats';

export function describeCategories(categories: EventCategory[]): string {
  return categories.map((category) => i18n.t(`pitch.category.${category}`)).join(', ');
}

interface CategoryPickerProps {
  categories: EventCategory[];
  onChange: (categories: EventCategory[]) => void;
}

/** Chooses one or more event types. */
export function CategoryPicker({ categories, onChange }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const description = describeCategories(categories);

  const toggleCategory = (toggled: EventCategory): void => {
    const selected = EVENT_CATEGORIES.filter(
      (category) => categories.includes(category) !== (category === toggled),
    );
    if (selected.length > 0) onChange(selected);
  };

  return (
    <>
      <Touchable
        label={`${t('compare.eventTypes')}: ${description}`}
        hitSlop={2}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <MarkGlyph shape={CATEGORY_SHAPES[categories[0] ?? 'passes']} outcome="success" />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.label}>
          {description}
        </Text>
        <Icon name="chevron-down" size={15} tone="secondaryText" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('compare.eventTypes')} isFlush onClose={() => setIsOpen(false)}>
          {EVENT_CATEGORIES.map((category) => (
            <OptionRow
              key={category}
              role="checkbox"
              title={t(`pitch.category.${category}`)}
              isSelected={categories.includes(category)}
              onPress={() => toggleCategory(category)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colours }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  label: { flex: 1 },
}));
