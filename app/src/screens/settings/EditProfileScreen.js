import { QueryScreen } from '../../components/common/QueryScreen';
import { ProfileForm } from '../../components/settings/ProfileForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { accountQueries } from '../../services/accountService';

const TITLE = 'Edit profile';

export const EditProfileScreen = () => (
    <QueryScreen title={TITLE} query={useApiQuery(accountQueries.me)} waitsForRefetch>
        {(me) => <ProfileForm title={TITLE} me={me} />}
    </QueryScreen>
);
