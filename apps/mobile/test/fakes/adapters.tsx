import { hash, randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { createFakeMediaAdapters } from './media.ts';
import { createFakeNetwork } from './network.ts';
import { createNodeSqlite } from './node-sqlite.ts';
import { createFakeNotifications } from './notifications.ts';

/** Takes a local ISO date and time as text: `fireEvent.changeText(picker, '2027-01-12T14:30')`. */
function FakeDateTimePicker({ label, onChange, onClose }) {
  function pickValue(text: string) {
    onChange(new Date(text));
    onClose();
  }
  return <TextInput aria-label={label} onChangeText={pickValue} />;
}

export function createFakeAdapters(apiUrl: string) {
  const secrets = new Map<string, string>();
  return {
    ...createFakeMediaAdapters(),
    createId: randomUUID,
    hashText: async (text: string) => hash('sha256', text),
    setSystemAppearance: jest.fn(),
    network: createFakeNetwork(apiUrl),
    sqlite: createNodeSqlite(),
    secureStorage: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      deleteItem: async (key: string) => void secrets.delete(key),
    },
    dialogs: { confirm: jest.fn(async () => true) },
    shareSheet: { shareText: jest.fn(async () => 'shared') },
    linking: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    notifications: createFakeNotifications(),
    callerId: {
      getStatus: jest.fn(async () => 'disabled'),
      requestActivation: jest.fn(async () => {}),
      replaceEntries: jest.fn(async () => 'replaced'),
    },
    DateTimePicker: FakeDateTimePicker,
  };
}
