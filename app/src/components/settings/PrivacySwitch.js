import { useMe } from '../../contexts/MeContext';
import { useMeMutation } from '../../hooks/accounts/useMeMutation';
import { savePrivacySettings } from '../../services/accountService';
import { SwitchRow } from '../common/SwitchRow';

/** A SwitchRow for the member's setting `name`. It moves at once, and moves back if the save fails. */
export const PrivacySwitch = ({ name, ...rowProps }) => {
    const me = useMe();
    const save = useMeMutation((value) => savePrivacySettings({ [name]: value }));
    return (
        <SwitchRow
            value={save.isPending ? save.variables : me[name]}
            disabled={save.isPending}
            onChange={save.mutate}
            {...rowProps}
        />
    );
};
