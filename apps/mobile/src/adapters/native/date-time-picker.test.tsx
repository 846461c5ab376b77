import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './date-time-picker.tsx';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));

const pickedDate = new Date(2027, 0, 12, 14, 30);

async function pickValue(mode) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await render(<NativeDateTimePicker mode={mode} value={new Date()} {...handlers} />);
  DateTimePicker.mock.lastCall[0].onValueChange({}, pickedDate);
  return handlers;
}

test('reports the picked date', async () => {
  expect((await pickValue('date')).onChange).toHaveBeenCalledWith(pickedDate);
});

test('closes the Android time dialog after a pick, and keeps the iOS wheel open', async () => {
  expect((await pickValue('time')).onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
