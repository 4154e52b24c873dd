import { useTheme } from '../../contexts/ThemeContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { SettingsRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';

const THEME_OPTIONS = [
    { value: 'system', title: 'Same as my device', icon: 'phone-portrait-outline' },
    { value: 'light', title: 'Light', icon: 'sunny-outline' },
    { value: 'dark', title: 'Dark', icon: 'moon-outline' },
];

export const ThemeRow = () => {
    const { preference, setPreference } = useTheme();
    const sheet = useDisclosure();

    const selectTheme = (value) => {
        setPreference(value);
        sheet.close();
    };

    return (
        <>
            <SettingsRow
                icon="contrast-outline"
                title="Theme"
                description={THEME_OPTIONS.find(({ value }) => value === preference).title}
                onPress={sheet.open}
            />
            <Sheet title="Theme" isOpen={sheet.isOpen} onClose={sheet.close}>
                <Column role="radiogroup" aria-label="Theme" gap={0}>
                    {THEME_OPTIONS.map(({ value, title, icon }) => (
                        <SettingsRow
                            key={value}
                            role="radio"
                            aria-checked={value === preference}
                            icon={icon}
                            title={title}
                            trailing={
                                value === preference ? <Icon name="checkmark-circle" size={24} color="brand" /> : null
                            }
                            onPress={() => selectTheme(value)}
                        />
                    ))}
                </Column>
            </Sheet>
        </>
    );
};
