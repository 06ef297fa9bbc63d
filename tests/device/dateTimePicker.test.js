import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../src/device/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

afterEach(() => jest.restoreAllMocks());

describe('DateTimePicker', () => {
  const chosenDate = new Date('2027-07-10T09:00:00Z');

  function chooseDate(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    const onClose = jest.fn();
    render(<DateTimePicker title="Date" mode="date" value={new Date()} onClose={onClose} />);
    fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, chosenDate);
    return onClose;
  }

  it('closes with the value of the Android dialog', () => {
    expect(chooseDate('android')).toHaveBeenCalledWith(chosenDate);
  });

  it('closes with the value of the iOS spinner after Done', () => {
    const onClose = chooseDate('ios');

    fireEvent.press(screen.getByLabelText('Done'));

    expect(onClose.mock.calls).toEqual([[chosenDate]]);
  });
});
