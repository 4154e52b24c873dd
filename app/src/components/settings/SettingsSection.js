import { StyleSheet } from 'react-native';
import { Section } from '../common/Section';

/** A Section of SettingsRows, which bring their own vertical padding. */
export const SettingsSection = ({ title, children }) => (
    <Section title={title} style={[styles.section, !title && styles.untitled]}>
        {children}
    </Section>
);

const styles = StyleSheet.create({
    section: { gap: 4, paddingBottom: 8 },
    untitled: { paddingTop: 8 },
});
