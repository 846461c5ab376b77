import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AdaptersContext } from '../adapters/adapters.ts';
import { DateTimeField } from './date-time-field.tsx';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key, i18n: { language: 'en' } }) }));

test('opening an empty field picks today on iOS, and nothing on Android, whose dialog can be cancelled', async () => {
  const onChange = jest.fn();
  await render(
    <AdaptersContext value={{ DateTimePicker: () => null }}>
      <DateTimeField label="From" mode="date" value={null} onChange={onChange} />
    </AdaptersContext>,
  );

  await fireEvent.press(screen.getByRole('button', { name: /From/ }));

  expect(onChange).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});
