import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Section } from '../../common/Section';
import { SettingsRow } from '../../common/SettingsRow';
import { EvidenceFile } from './EvidenceFile';
import { EvidenceMessage } from './EvidenceMessage';

const FIELD_LABELS = {
    name: 'Name',
    photo: 'Photo',
    bio: 'Bio',
    hobbies: 'Hobbies',
    request_note: 'Note on their bond request',
    description: 'Description',
    place: 'Place',
    file: 'File',
};

function renderEntry(entry) {
    if (entry.field === 'message') {
        return <EvidenceMessage key={entry.id} entry={entry} />;
    }
    return (
        <Column key={entry.id} gap={2}>
            <AppText variant="caption" color="quiet">
                {FIELD_LABELS[entry.field]}
            </AppText>
            {entry.file ? <EvidenceFile file={entry.file} /> : <AppText selectable>{entry.text}</AppText>}
        </Column>
    );
}

export const EvidenceSection = ({ report }) => {
    const navigation = useNavigation();
    return (
        <Section title="As it was when reported">
            {report.evidence.map(renderEntry)}
            {report.evidence.length === 0 ? <AppText color="quiet">This content is no longer kept.</AppText> : null}
            {report.hasConversation ? (
                <SettingsRow
                    icon="chatbubbles-outline"
                    title="Read the conversation"
                    description="Includes edited and deleted messages"
                    onPress={() => navigation.navigate('ReportConversation', { reportId: report.id })}
                />
            ) : null}
        </Section>
    );
};
