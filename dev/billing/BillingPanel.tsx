import { addYears, subDays } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Dialog, Icon, OptionRow, Touchable } from '@/components/ui';
import { darkTheme, radii } from '@/config/theme';
import { checkEntitlement } from '@/hooks/useEntitlementChecks';

import { fakeBilling, updateStoreAccount } from './fakeBilling';
import { DEFAULT_STORE_ACCOUNT, type StoreAccount } from './storeAccount';

const nextYear = addYears(new Date(), 1).toISOString();
const yesterday = subDays(new Date(), 1).toISOString();

const SCENARIOS: Record<string, Partial<StoreAccount>> = {
  Free: {},
  'Full Access': { tier: 'full', expiresAt: nextYear },
  Patron: { tier: 'patron', expiresAt: nextYear },
  'Expired yesterday': { tier: 'full', expiresAt: yesterday },
  'Bought on another device': { tier: 'full', expiresAt: nextYear, isOnDevice: false },
  'Slow purchases': { delayMs: 4000 },
  'Cancel purchases': { failure: 'cancelled' },
  'Refuse purchases': { failure: 'refused' },
  'Store unreachable': { failure: 'unreachable' },
};

/** A tab on the screen's edge that sets how the fake store behaves. */
export function BillingPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [scenarioName, setScenarioName] = useState('Free');

  const applyScenario = async (): Promise<void> => {
    await updateStoreAccount({ ...DEFAULT_STORE_ACCOUNT, ...SCENARIOS[scenarioName] });
    await checkEntitlement(fakeBilling);
    setIsOpen(false);
  };

  return (
    <>
      <Touchable label="Fake store" hitSlop={8} onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="card" size={12} tone="warning" />
      </Touchable>
      {isOpen && (
        <Dialog
          title="Fake store"
          confirmLabel="Apply"
          onConfirm={applyScenario}
          onCancel={() => setIsOpen(false)}
        >
          <Card isDivided>
            {Object.keys(SCENARIOS).map((name) => (
              <OptionRow
                key={name}
                title={name}
                isSelected={name === scenarioName}
                onPress={() => setScenarioName(name)}
              />
            ))}
          </Card>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    bottom: 140,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: darkTheme.colours.warningSoft,
  },
});
