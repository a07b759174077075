import { LOOPBACK_HOST, PORTS } from './environment';

/** Turns the Functions emulator's Firestore triggers on or off. Callables are not affected. */
export async function setTriggersEnabled(isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  await fetch(`http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${action}`, { method: 'PUT' });
}
