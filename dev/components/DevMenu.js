import { Banner, Card, Row, Section, Sheet } from '@roomchoir/mobile/src/components/ui';
import { useState } from 'react';
import { useStore } from 'zustand';

import { TEST_LOGIN } from '../firebase/createDevAccount.js';
import { inviteFromNeighbour } from '../house/neighbours.js';
import { HardwareControls } from './HardwareControls.js';
import { MusicCard } from './MusicCard.js';
import { SoloControl } from './SoloControl.js';
import { SystemCard } from './SystemCard.js';

function TestLoginRow({ account, onRun }) {
  const user = useStore(account.store, (state) => state.user);
  const credentials = user ? `Signed in as ${user.email}` : `${TEST_LOGIN.email}\n${TEST_LOGIN.password}`;
  return (
    <Row
      icon="person-outline"
      label="Test login"
      description={account.isAvailable ? credentials : 'Needs Java and the Firebase CLI'}
      isDisabled={!account.isAvailable || Boolean(user)}
      onPress={() => onRun(() => account.commands.signIn(TEST_LOGIN), 'The emulators take about 30 seconds to start')}
    />
  );
}

export function DevMenu({ house, phone, onClose }) {
  const { kitchen } = house.phones;
  const { stores } = phone.device;
  const isIdle = useStore(stores.session, (session) => session.role === 'idle');
  const [failure, setFailure] = useState(null);

  async function runAndClose(action, failureTitle) {
    try {
      await action();
      onClose();
    } catch (error) {
      setFailure({ title: failureTitle, message: error.message });
    }
  }

  const inviteFromKitchen = () => inviteFromNeighbour(kitchen.device, stores.identity.getState().id);

  return (
    <Sheet title="Dev tools" onClose={onClose}>
      {failure && <Banner tone="bad" icon="alert-circle" {...failure} />}
      <Card isList>
        <Row
          icon="home-outline"
          label="Open the house"
          description="Three phones side by side"
          onPress={() => window.location.assign('/house')}
        />
        {kitchen && (
          <Row
            icon="radio-outline"
            label="Kitchen invites me"
            description={isIdle ? 'Try this phone as a speaker' : 'Stop first'}
            isDisabled={!isIdle}
            onPress={() => runAndClose(inviteFromKitchen, 'Kitchen could not invite this phone')}
          />
        )}
        <TestLoginRow account={phone.account} onRun={runAndClose} />
      </Card>
      <Section title="Hear one room alone">
        <SoloControl house={house} />
      </Section>
      <Section title="Around this phone">
        <MusicCard hardware={phone.hardware} />
        <HardwareControls hardware={phone.hardware} />
        <SystemCard hardware={phone.hardware} />
      </Section>
    </Sheet>
  );
}
