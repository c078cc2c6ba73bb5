import { Row, Section } from '@/ui';

import { OutcomePicker } from '../menu/outcome-picker';
import type { PreviewDependencies } from './preview-dependencies';

export function StandInOutcomes({ dependencies }: { dependencies: PreviewDependencies }) {
  const { appState, authentication, keyStore, network, notifications } = dependencies;

  function leaveAndReturn(): void {
    appState.setStatus('background');
    setTimeout(() => appState.setStatus('active'), 500);
  }

  return (
    <Section title="Device">
      <OutcomePicker
        label="Enrolled"
        outcomes={['biometrics', 'passcode', 'none']}
        initialOutcome={authentication.method}
        onChange={(method) => Object.assign(authentication, { method })}
      />
      <OutcomePicker
        label="Next authentication"
        outcomes={['success', 'cancelled', 'failed']}
        initialOutcome={authentication.result}
        onChange={(result) => Object.assign(authentication, { result })}
      />
      <OutcomePicker
        label="Notification permission"
        outcomes={['undetermined', 'granted', 'denied']}
        initialOutcome={notifications.permission}
        onChange={(permission) => Object.assign(notifications, { permission })}
      />
      <OutcomePicker
        label="Encryption key"
        outcomes={['present', 'missing']}
        initialOutcome={keyStore.keychain.areKeysMissing ? 'missing' : 'present'}
        onChange={(outcome) =>
          Object.assign(keyStore.keychain, { areKeysMissing: outcome === 'missing' })
        }
      />
      <OutcomePicker
        label="Network"
        outcomes={['wi-fi', 'cellular', 'offline']}
        initialOutcome={
          network.state.wifiAddress ? 'wi-fi' : network.state.isOnline ? 'cellular' : 'offline'
        }
        onChange={(outcome) =>
          network.setState({
            isOnline: outcome !== 'offline',
            wifiAddress: outcome === 'wi-fi' ? '127.0.0.1' : null,
          })
        }
      />
      <Row title="Leave the app and return" titleColor="accent" onPress={leaveAndReturn} />
    </Section>
  );
}
