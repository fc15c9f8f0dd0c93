import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Opens the explanation of a figure. */
export function InfoButton({ title, explanation }: { title: string; explanation: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label={t('common.about', { title })} hitSlop={13} onPress={() => setIsOpen(true)}>
        <Icon name="information-circle-outline" size={18} tone="secondaryText" />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Text tone="tintedText">{explanation}</Text>
        </Sheet>
      )}
    </>
  );
}
