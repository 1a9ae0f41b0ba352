import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Opens the picker labeled `name`, selects `value` and closes the picker. */
export const selectOption = async (name, value) => {
  await userEvent.press(await screen.findByRole('combobox', { name }));
  fireEvent(screen.getByTestId('ios_picker'), 'valueChange', String(value));
  await userEvent.press(screen.getByTestId('done_button'));
};
