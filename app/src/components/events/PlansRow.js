import { useNavigation } from '@react-navigation/native';
import { SettingsRow } from '../common/SettingsRow';

export const PlansRow = () => {
    const navigation = useNavigation();
    return (
        <SettingsRow
            icon="calendar-outline"
            title="My plans"
            description="Invitations, and what you're going to or hosting"
            onPress={() => navigation.navigate('Plans')}
        />
    );
};
