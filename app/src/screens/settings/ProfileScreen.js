import { SettingsRow } from '../../components/common/SettingsRow';
import { Slot } from '../../components/common/Slot';
import { TabScreen } from '../../components/notices/TabScreen';
import { OwnProfile } from '../../components/people/OwnProfile';
import { BondsSection } from '../../components/settings/BondsSection';
import { SettingsSection } from '../../components/settings/SettingsSection';

export const ProfileScreen = ({ navigation }) => {
    const openSettings = () => navigation.navigate('Settings');
    return (
        <TabScreen
            title="Profile"
            leadingActions={[{ icon: 'settings-outline', label: 'Settings', onPress: openSettings }]}
        >
            <OwnProfile>
                <BondsSection />
                <SettingsSection>
                    <Slot name="profile.rows" />
                    <SettingsRow
                        icon="settings-outline"
                        title="Settings"
                        description="Privacy, notifications and your account"
                        onPress={openSettings}
                    />
                </SettingsSection>
            </OwnProfile>
        </TabScreen>
    );
};
