import { render, screen } from '@testing-library/react-native';
import { ListCell } from './list-cell.tsx';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 80 } } };

/** Renders a cell, and returns the handler that a delayed layout event would call. */
async function renderCell(onLayout) {
  await render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

test('a delayed layout event goes to the current handler', async () => {
  const currentHandler = jest.fn();
  const deliverEvent = await renderCell(jest.fn());
  await screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  deliverEvent(LAYOUT_EVENT);

  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('a layout event of a removed cell is dropped', async () => {
  const handler = jest.fn();
  const deliverEvent = await renderCell(handler);
  await screen.unmount();

  deliverEvent(LAYOUT_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
