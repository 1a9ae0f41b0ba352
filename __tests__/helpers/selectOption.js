import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Opens the picker labeled `name`, selects the option that matches `optionLabel` and closes the picker. */
export const selectOption = async (name, optionLabel) => {
  await userEvent.press(await screen.findByRole('combobox', { name }));
  const picker = screen.getByTestId('ios_picker');
  const { items } = picker.props;
  const index = items.findIndex(item => item.label.match(optionLabel));
  fireEvent(picker, 'valueChange', items[index].value, index);
  await userEvent.press(screen.getByTestId('done_button'));
};
