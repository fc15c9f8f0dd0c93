import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, SwitchRow, Text } from '@/components/ui';
import { spacing } from '@/config/theme';
import { showToast } from '@/context/toast';

interface ShareTextCardProps {
  text: string;
  hasCredit: boolean;
  onCreditChange: (hasCredit: boolean) => void;
}

/** The share sheet takes only a file, so the user copies this text and pastes it into the post. */
export function ShareTextCard({ text, hasCredit, onCreditChange }: ShareTextCardProps): ReactElement {
  const { t } = useTranslation();
  const credit = t('share.credit');

  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(hasCredit ? `${text} ${credit}` : text);
    showToast({
      message: t(isCopied ? 'share.copied' : 'share.copyFailed'),
      kind: isCopied ? 'success' : 'error',
    });
  }

  return (
    <Card isDivided>
      <View style={styles.row}>
        <View style={styles.lines}>
          <Text role="heading" variant="overline" tone="secondaryText">
            {t('share.textHeading')}
          </Text>
          <Text variant="caption">{text}</Text>
          {hasCredit && (
            <Text variant="caption" tone="secondaryText">
              {credit}
            </Text>
          )}
        </View>
        <Button
          label={t('share.copy')}
          icon="copy-outline"
          variant="secondary"
          isCompact
          onPress={() => void copyText()}
        />
      </View>
      <SwitchRow
        icon="heart-outline"
        title={t('share.creditSwitch')}
        isOn={hasCredit}
        onChange={onCreditChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  lines: { flex: 1, gap: 2 },
});
