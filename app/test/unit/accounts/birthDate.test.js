import { TZDateMini } from '@date-fns/tz';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../../src/contexts/ThemeContext';
import { DateInput } from '../../../src/platform/phone/DateInput';

jest.mock('../../../src/components/common/Icon', () => ({ Icon: () => null }));
jest.mock('../../../src/components/common/Sheet', () => ({ Sheet: ({ children }) => children }));

test('a birth date picked at 00:30 in Asia/Kolkata keeps its day', async () => {
    const onChange = jest.fn();
    render(<DateInput mode="date" label="Birth date" onChange={onChange} />, { wrapper: ThemeProvider });
    await screen.findByText('Choose a date');

    const pickedDate = new TZDateMini(2014, 0, 8, 0, 30, 'Asia/Kolkata');
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, pickedDate);

    expect(onChange).toHaveBeenCalledWith('2014-01-08');
});
