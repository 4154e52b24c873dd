import Constants from 'expo-constants';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { Column } from '../../components/common/Column';
import { Gradient } from '../../components/common/Gradient';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Tag } from '../../components/common/Tag';
import { LinkRow } from '../../components/settings/LinkRow';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { useOpenLegalPage } from '../../hooks/accounts/useOpenLegalPage';

const LEGAL_PAGES = [
    { name: 'terms', title: 'Terms of use', icon: 'document-text-outline' },
    { name: 'privacy', title: 'Privacy policy', icon: 'lock-closed-outline' },
    { name: 'child-safety', title: 'Child safety', icon: 'shield-checkmark-outline' },
    { name: 'contact', title: 'Contact us', icon: 'chatbox-ellipses-outline' },
];

const CREDITS = [
    {
        title: 'GeoNames',
        description: 'Town names, under CC BY 4.0',
        icon: 'business-outline',
        url: 'https://www.geonames.org',
    },
    {
        title: 'OpenStreetMap',
        description: 'Browser maps © OpenStreetMap contributors',
        icon: 'map-outline',
        url: 'https://www.openstreetmap.org/copyright',
    },
];

export const AboutScreen = () => {
    const openLegalPage = useOpenLegalPage();
    return (
        <Screen title="About">
            <ScrollContent isFlush>
                <Section style={styles.brand}>
                    <Gradient style={styles.appIcon}>
                        <BrandMark size={64} />
                    </Gradient>
                    <Column gap={2}>
                        <AppText variant="display" isCentered>
                            Sevenish
                        </AppText>
                        <AppText color="quiet" isCentered>
                            Find people nearby who share your hobby.
                        </AppText>
                    </Column>
                    <Tag label={`Version ${Constants.expoConfig.version}`} />
                </Section>
                <SettingsSection>
                    {LEGAL_PAGES.map(({ name, ...rowProps }) => (
                        <LinkRow key={name} onPress={() => openLegalPage(name)} {...rowProps} />
                    ))}
                </SettingsSection>
                <SettingsSection title="Credits">
                    {CREDITS.map(({ url, ...rowProps }) => (
                        <LinkRow key={url} onPress={() => Linking.openURL(url)} {...rowProps} />
                    ))}
                </SettingsSection>
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({
    brand: { alignItems: 'center', paddingVertical: 24 },
    appIcon: { padding: 12, borderRadius: 22 },
});
