import { useNavigation } from '@react-navigation/native';
import { useApiMutation } from '../../hooks/useApiMutation';
import { blockMember, PEOPLE_PATHS, removeBond } from '../../services/peopleService';
import { ActionSheet } from '../common/ActionSheet';

export const MemberMenu = ({ member, isOpen, onClose }) => {
    const navigation = useNavigation();
    const removal = useApiMutation(removeBond, { invalidates: PEOPLE_PATHS, successMessage: 'Bond removed.' });
    const block = useApiMutation(blockMember, { invalidates: PEOPLE_PATHS });

    const confirmRemoval = () => {
        const question = {
            title: `Remove your bond with ${member.displayName}?`,
            message: 'Your private chat closes for both of you. It comes back if you bond again.',
            confirmLabel: 'Remove bond',
        };
        removal.confirmAndMutate(question, member.bond.id);
    };

    const confirmBlock = () => {
        const question = {
            title: `Block ${member.displayName}?`,
            message: "You won't find each other in Discover, and any bond and private chat end. We won't tell them.",
            confirmLabel: 'Block',
        };
        block.confirmAndMutate(question, member.id);
    };

    const actions = [
        member.bond?.status === 'accepted' && {
            icon: 'person-remove-outline',
            title: 'Remove bond',
            onPress: confirmRemoval,
        },
        !member.isBlocked && { icon: 'ban-outline', title: 'Block', isDestructive: true, onPress: confirmBlock },
        {
            icon: 'flag-outline',
            title: 'Report',
            isDestructive: true,
            onPress: () => navigation.navigate('Report', { targetKind: 'user', targetId: member.id }),
        },
    ];
    return <ActionSheet title={member.displayName} actions={actions} isOpen={isOpen} onClose={onClose} />;
};
