import { ActionSheet } from '../../components/common/ActionSheet';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { HobbyCover } from '../../components/common/HobbyCover';
import { HobbyTag } from '../../components/common/HobbyTag';
import { Row } from '../../components/common/Row';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SettingsRow } from '../../components/common/SettingsRow';
import { TabScreen } from '../../components/notices/TabScreen';
import { useMe } from '../../contexts/MeContext';
import { useSession } from '../../contexts/SessionContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';

const THEME_OPTIONS = {
    system: { title: 'Same as my phone', icon: 'phone-portrait-outline' },
    light: { title: 'Light', icon: 'sunny-outline' },
    dark: { title: 'Dark', icon: 'moon-outline' },
};

export const ProfileScreen = () => {
    const me = useMe();
    const { preference, setPreference } = useTheme();
    const themeSheet = useDisclosure();
    const signOut = useApiMutation(useSession().signOut);
    const themeActions = Object.entries(THEME_OPTIONS).map(([value, option]) => ({
        ...option,
        onPress: () => setPreference(value),
    }));

    return (
        <TabScreen title="Profile">
            <ScrollContent isFlush>
                <HobbyCover hobbyName={me.hobbies[0].name} />
                <Section>
                    <Avatar person={me} size={80} />
                    <AppText variant="display">{me.displayName}</AppText>
                    <Row wraps>
                        {me.hobbies.map((hobby) => (
                            <HobbyTag key={hobby.id} hobbyName={hobby.name} level={hobby.level} />
                        ))}
                    </Row>
                </Section>
                <Section>
                    <SettingsRow
                        icon="contrast-outline"
                        title="Theme"
                        description={THEME_OPTIONS[preference].title}
                        onPress={themeSheet.open}
                    />
                    <SettingsRow icon="log-out-outline" title="Sign out" onPress={() => signOut.mutate()} />
                </Section>
            </ScrollContent>
            <ActionSheet title="Theme" actions={themeActions} isOpen={themeSheet.isOpen} onClose={themeSheet.close} />
        </TabScreen>
    );
};
