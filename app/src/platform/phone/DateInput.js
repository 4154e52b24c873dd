import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatCalendarDate } from '@sevenish/core/time/format';
import { format } from 'date-fns/format';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { Sheet } from '../../components/common/Sheet';
import { Touchable } from '../../components/common/Touchable';
import { useTheme } from '../../contexts/ThemeContext';
import { useDisclosure } from '../../hooks/useDisclosure';

// Values are built from the picker's local parts. Converting through UTC would shift dates picked near midnight.
const MODES = {
    date: {
        icon: 'calendar-outline',
        placeholder: 'Choose a date',
        pattern: 'yyyy-MM-dd',
        parseValue: (value) => new Date(`${value}T12:00:00`),
        formatValue: (value) => formatCalendarDate(value, { withYear: true }),
    },
    time: {
        icon: 'time-outline',
        placeholder: 'Time',
        pattern: 'HH:mm',
        parseValue: (value) => new Date(`${format(new Date(), 'yyyy')}-01-15T${value}:00`),
        formatValue: (value) => value,
    },
};

/** `value` is "YYYY-MM-DD" in date mode and "HH:mm" in time mode. An empty picker opens at `initialValue`. */
export const DateInput = ({ mode, label, value, initialValue, onChange, style }) => {
    const { isDark } = useTheme();
    const iosSheet = useDisclosure();
    const { icon, placeholder, pattern, parseValue, formatValue } = MODES[mode];
    const pickerValue = value || initialValue;
    const pickerDate = pickerValue ? parseValue(pickerValue) : new Date();
    const text = value ? formatValue(value) : placeholder;
    const pickerProps = { mode, value: pickerDate, onValueChange: (event, date) => onChange(format(date, pattern)) };

    const openPicker = () => {
        Keyboard.dismiss();
        if (Platform.OS === 'android') {
            DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
        } else {
            iosSheet.open();
        }
    };

    const acceptShownValue = () => {
        onChange(format(pickerDate, pattern));
        iosSheet.close();
    };

    return (
        <>
            <Touchable aria-label={`${label}: ${text}`} onPress={openPicker} style={[style, styles.control]}>
                <AppText color={value ? 'text' : 'quiet'}>{text}</AppText>
                <Icon name={icon} color="quiet" />
            </Touchable>
            <Sheet
                title={label}
                isOpen={iosSheet.isOpen}
                onClose={iosSheet.close}
                footer={<Button label="Done" onPress={acceptShownValue} />}
            >
                <View style={styles.spinner}>
                    <DateTimePicker {...pickerProps} display="spinner" themeVariant={isDark ? 'dark' : 'light'} />
                </View>
            </Sheet>
        </>
    );
};

const styles = StyleSheet.create({
    control: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    spinner: { alignItems: 'center' },
});
