import { Banner } from '../../components/common/Banner';
import { Column } from '../../components/common/Column';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SettingsRow } from '../../components/common/SettingsRow';
import { SafetyTips } from '../../components/safety/SafetyTips';
import { LinkRow } from '../../components/settings/LinkRow';
import { useOpenLegalPage } from '../../hooks/accounts/useOpenLegalPage';

const LEGAL_LINKS = [
    { pageName: 'terms', icon: 'document-text-outline', title: 'Our rules' },
    { pageName: 'child-safety', icon: 'shield-outline', title: 'Child safety standards' },
    { pageName: 'contact', icon: 'mail-outline', title: 'Contact us or appeal' },
];

export const SafetyScreen = ({ navigation }) => {
    const openLegalPage = useOpenLegalPage();
    return (
        <Screen title="Safety">
            <ScrollContent isFlush>
                <Section title="Before you meet">
                    <SafetyTips />
                </Section>
                <Section title="If something is wrong">
                    <Banner
                        icon="flag"
                        message="Choose Report in the menu of any profile, message, group, event or document. In danger? Call your local emergency number first."
                    />
                    <Column gap={0}>
                        <SettingsRow
                            icon="flag-outline"
                            title="Report a past contact"
                            description="Even if the bond or chat has gone"
                            onPress={() => navigation.navigate('PastContacts')}
                        />
                        <SettingsRow
                            icon="ban-outline"
                            title="Block list"
                            onPress={() => navigation.navigate('BlockList')}
                        />
                        {LEGAL_LINKS.map(({ pageName, ...rowProps }) => (
                            <LinkRow key={pageName} onPress={() => openLegalPage(pageName)} {...rowProps} />
                        ))}
                    </Column>
                </Section>
            </ScrollContent>
        </Screen>
    );
};
