import { useNavigation } from '@react-navigation/native';
import { SettingsRow } from '../common/SettingsRow';

/** Leads from the bond request sheet to a request with a proposal, and takes the typed note along. */
export const BondProposalRow = ({ member, getNote, onClose }) => {
    const navigation = useNavigation();
    const openForm = () => {
        onClose();
        navigation.navigate('ProposeBond', { userId: member.id, note: getNote() });
    };
    return (
        <SettingsRow
            icon="calendar"
            title="Suggest a time and place"
            description="They can say yes to it in one tap"
            onPress={openForm}
        />
    );
};
