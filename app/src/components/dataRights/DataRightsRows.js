import { useNavigation } from '@react-navigation/native';
import { useShareFile } from '../../hooks/useShareFile';
import { EXPORT_DOWNLOAD } from '../../services/dataRightsService';
import { SettingsRow } from '../common/SettingsRow';

export const DataRightsRows = () => {
    const navigation = useNavigation();
    const sharing = useShareFile();
    return (
        <>
            <SettingsRow
                icon="download-outline"
                title="Export data"
                description={
                    sharing.isPending ? 'Preparing your archive…' : 'Everything we hold about you, in one file'
                }
                trailing={null}
                disabled={sharing.isPending}
                onPress={() => sharing.mutate(EXPORT_DOWNLOAD)}
            />
            <SettingsRow
                icon="trash-outline"
                title="Request account deletion"
                isDestructive
                onPress={() => navigation.navigate('DeleteAccount')}
            />
        </>
    );
};
