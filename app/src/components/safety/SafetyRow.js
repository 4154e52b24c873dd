import { useNavigation } from '@react-navigation/native';
import { SettingsRow } from '../common/SettingsRow';

export const SafetyRow = () => {
    const navigation = useNavigation();
    return (
        <SettingsRow
            icon="shield-checkmark-outline"
            title="Safety"
            description="Tips for meeting, and how to report"
            onPress={() => navigation.navigate('Safety')}
        />
    );
};
