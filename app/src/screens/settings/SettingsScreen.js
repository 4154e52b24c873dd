import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SettingsRow } from '../../components/common/SettingsRow';
import { Slot } from '../../components/common/Slot';
import { PrivacySwitch } from '../../components/settings/PrivacySwitch';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { ThemeRow } from '../../components/settings/ThemeRow';
import { useMe } from '../../contexts/MeContext';
import { useConfirmSignOut } from '../../hooks/accounts/useConfirmSignOut';

export const SettingsScreen = ({ navigation }) => {
    const me = useMe();
    const confirmSignOut = useConfirmSignOut();
    return (
        <Screen title="Settings">
            <ScrollContent isFlush>
                <SettingsSection title="Privacy">
                    <PrivacySwitch
                        name="discoverable"
                        icon="compass-outline"
                        title="Discoverable"
                        description={`Let ${me.isMinor ? 'others under 18' : 'people nearby'} find you in Discover`}
                    />
                    <PrivacySwitch
                        name="showAge"
                        icon="person-outline"
                        title="Show my age"
                        description="Your birth date stays private"
                    />
                    <SettingsRow
                        icon="ban-outline"
                        title="Block list"
                        description="People who can't find or message you"
                        onPress={() => navigation.navigate('BlockList')}
                    />
                </SettingsSection>
                <SettingsSection title="App">
                    <Slot name="settings.rows" />
                    <ThemeRow />
                    <SettingsRow
                        icon="information-circle-outline"
                        title="About"
                        description="Terms, privacy, contact and credits"
                        onPress={() => navigation.navigate('About')}
                    />
                </SettingsSection>
                <SettingsSection title="Account">
                    <SettingsRow
                        icon="mail-outline"
                        title="E-mail address"
                        description={me.email}
                        onPress={() => navigation.navigate('ChangeEmail')}
                    />
                    <SettingsRow
                        icon="phone-portrait-outline"
                        title="Signed-in devices"
                        onPress={() => navigation.navigate('Devices')}
                    />
                    <SettingsRow icon="log-out-outline" title="Sign out" trailing={null} onPress={confirmSignOut} />
                    <Slot name="settings.accountRows" />
                </SettingsSection>
            </ScrollContent>
        </Screen>
    );
};
