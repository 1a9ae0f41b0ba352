import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { FakeSafeAreaProvider } from '../../dev/fakes/FakeSafeAreaProvider';
import {
  BottomSheet,
  Button,
  Celebration,
  CharityAvatar,
  PickerChip,
  ProgressBar,
  TextField,
} from '../../src/components/common';
import '../../src/i18n';
import { pressButton } from '../helpers/pressButton';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const YEAR_OPTIONS = [
  { label: 'All years', value: null },
  { label: '2026', value: 2026 },
  { label: '2027', value: 2027 },
];

const YearPicker = props => <PickerChip label="Year" value={2027} {...props} />;

/** Also flushes the asynchronous read of the reduced motion setting. */
const renderComponent = async element => {
  render(element, { wrapper: FakeSafeAreaProvider });
  await act(async () => {});
};

test('Button ignores a press while loading', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});

test('TextField announces its error', async () => {
  await renderComponent(<TextField label="Name" error="Enter your name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter your name',
  );
});

test.each([
  ['2026', 2026],
  ['null', null],
])(
  'PickerChip reports the item "%s" with its original type',
  async (itemValue, expectedValue) => {
    const onChange = jest.fn();
    await renderComponent(
      <YearPicker options={YEAR_OPTIONS} onChange={onChange} />,
    );

    await userEvent.press(screen.getByRole('combobox', { name: 'Year' }));
    fireEvent(screen.getByTestId('ios_picker'), 'valueChange', itemValue, 0);

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  },
);

test('PickerChip reports no change when its options change', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <YearPicker options={YEAR_OPTIONS} onChange={onChange} />,
  );

  screen.rerender(
    <YearPicker options={YEAR_OPTIONS.slice(1)} onChange={onChange} />,
  );

  expect(onChange).not.toHaveBeenCalled();
});

test('BottomSheet closes on the Android back button', async () => {
  const onClose = jest.fn();
  await renderComponent(
    <BottomSheet isVisible label="Sheet" onClose={onClose} />,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('CharityAvatar shows the initials only until the logo has loaded', async () => {
  await renderComponent(
    <CharityAvatar name="Alder Bay" logoUrl="https://logos.test/1.png" />,
  );
  const initials = screen.getByText('AB', INCLUDE_HIDDEN);

  fireEvent(screen.getByTestId('avatar-image', INCLUDE_HIDDEN), 'load');

  expect(initials).not.toBeOnTheScreen();
});

test('ProgressBar limits its value to 100', async () => {
  await renderComponent(<ProgressBar label="Goal" progress={1.4} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 100,
  });
});

test('Celebration renders nothing when motion is reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  await renderComponent(<Celebration />);

  expect(screen.queryByTestId('celebration', INCLUDE_HIDDEN)).toBeNull();
});
