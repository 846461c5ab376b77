import { Alert } from 'react-native';
import { nativeDialogs } from './dialogs.ts';

function showConfirmation() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = nativeDialogs.confirm({
    title: 'Delete?',
    message: '',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test('resolves to true for the confirm button', async () => {
  const { answer, buttons } = showConfirmation();

  buttons.find(({ text }) => text === 'Delete').onPress();

  expect(await answer).toBe(true);
});

test('resolves to false when Android back dismisses the dialog', async () => {
  const { answer, options } = showConfirmation();

  options.onDismiss();

  expect(await answer).toBe(false);
});
