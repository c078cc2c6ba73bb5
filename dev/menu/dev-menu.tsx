import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOperationContext } from '@/operations/operation-context';
import { IconButton, ModalSheet, Row, Section, showErrorToast, spacing } from '@/ui';

import type { FakeBilling } from '../fakes/fake-billing';
import { loadSampleData } from '../sample-data/load-sample-data';
import { OutcomePicker } from './outcome-picker';

export function DevMenu({ billing, children }: { billing: FakeBilling; children?: ReactNode }) {
  const context = useOperationContext();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <View style={styles.trigger}>
        <IconButton label="Dev menu" icon="terminal" isRaised onPress={() => setIsOpen(true)} />
      </View>
    );
  }
  return (
    <ModalSheet title="Dev menu" onClose={closeMenu}>
      <Section footer="Adds four projects and grants Pro.">
        <Row
          title="Load sample data"
          titleColor="accent"
          onPress={() => loadSampleData(context, billing).then(closeMenu, showErrorToast)}
        />
      </Section>
      <Section title="Store">
        <OutcomePicker
          label="Next purchase"
          outcomes={['purchased', 'pending', 'cancelled', 'failed']}
          initialOutcome={billing.purchaseResult}
          onChange={(result) => Object.assign(billing, { purchaseResult: result })}
        />
        <OutcomePicker
          label="Connection"
          outcomes={['reachable', 'unreachable']}
          initialOutcome={billing.isReachable ? 'reachable' : 'unreachable'}
          onChange={(outcome) => Object.assign(billing, { isReachable: outcome === 'reachable' })}
        />
        <Row title="Grant Pro" titleColor="accent" onPress={() => billing.setEntitlement('pro')} />
        <Row
          title="Refund Pro"
          titleColor="accent"
          onPress={() => billing.setEntitlement('free')}
        />
      </Section>
      {children}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  trigger: { position: 'absolute', right: spacing.sm, bottom: 104 },
});
