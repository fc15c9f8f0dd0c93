import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_SHAPES, MarkGlyph } from '@/components/pitch';
import { OptionRow, PickerButton, Sheet } from '@/components/ui';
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
      <PickerButton
        label={`${t('compare.eventTypes')}: ${description}`}
        value={description}
        leading={<MarkGlyph shape={CATEGORY_SHAPES[categories[0] ?? 'passes']} outcome="success" />}
        onPress={() => setIsOpen(true)}
      />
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
