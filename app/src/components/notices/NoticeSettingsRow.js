import { useNavigation } from '@react-navigation/native';
import { SettingsRow } from '../common/SettingsRow';

export const NoticeSettingsRow = () => {
    const navigation = useNavigation();
    return (
        <SettingsRow
            icon="notifications-outline"
            title="Notifications"
            description="In the app and by e-mail"
            onPress={() => navigation.navigate('NoticeSettings')}
        />
    );
};
