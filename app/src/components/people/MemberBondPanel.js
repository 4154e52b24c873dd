import { useNavigation } from '@react-navigation/native';
import { isolateRightToLeft } from '@sevenish/core/common/text';
import { useBondActions } from '../../hooks/people/useBondActions';
import { useUnblock } from '../../hooks/people/useUnblock';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { BondRequestSheet } from './BondRequestSheet';
import { RequestButtons } from './RequestButtons';

/** The main action of a member's profile, which depends on the bond with `member` (memberDetailSchema). */
export const MemberBondPanel = ({ member }) => {
    const navigation = useNavigation();
    const actions = useBondActions();
    const unblock = useUnblock();
    const requestSheet = useDisclosure();
    const { bond } = member;

    if (member.isBlocked) {
        const action = { label: 'Unblock', isBusy: unblock.isPending, onPress: () => unblock.mutate(member.id) };
        return <Banner icon="ban-outline" color="bad" message="You've blocked this member." action={action} />;
    }
    if (bond?.status === 'accepted') {
        return (
            <Button
                label="Message"
                icon="chatbubble"
                onPress={() => navigation.navigate('Thread', { threadId: bond.threadId })}
            />
        );
    }
    if (bond) {
        const message =
            bond.direction === 'incoming'
                ? `${isolateRightToLeft(member.displayName)} sent you a bond request.`
                : 'Your request is waiting for an answer.';
        return (
            <>
                <Banner
                    icon="mail-outline"
                    message={bond.note ? `${message}\n“${isolateRightToLeft(bond.note)}”` : message}
                />
                <RequestButtons bond={bond} actions={actions} />
            </>
        );
    }
    if (member.requestRefusal) {
        return <Banner color="quiet" message={member.requestRefusal} />;
    }
    return (
        <>
            <Button label="Send bond request" icon="person-add" onPress={requestSheet.open} />
            <BondRequestSheet member={member} isOpen={requestSheet.isOpen} onClose={requestSheet.close} />
        </>
    );
};
