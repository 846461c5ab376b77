import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseSheetAction(name: string) {
  // `press` is ignored here: the sheet's host has pointerEvents="none", and only the phone moves its content out.
  await fireEvent(await screen.findByRole('button', { name }), 'click', { nativeEvent: {} });
  await finishClosingSheet(name);
}

/** On iOS a closing sheet, here the one with the button `name`, stays until the system reports the animation's end. */
export async function finishClosingSheet(name: string) {
  const remainingButton = screen.queryByRole('button', { name });
  if (remainingButton) {
    await fireEvent(remainingButton, 'dismiss');
  }
}
