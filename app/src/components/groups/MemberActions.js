import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

/** The main actions of a group's page for an active member. */
export const MemberActions = ({ group }) => {
    const navigation = useNavigation();
    const { id: groupId, threadId, role, requestCount } = group;
    const isOnlyMember = group.memberCount === 1;
    return (
        <>
            <Row>
                <Button
                    label="Open chat"
                    icon="chatbubbles"
                    variant={isOnlyMember ? 'tinted' : 'solid'}
                    fills
                    onPress={() => navigation.navigate('Thread', { threadId })}
                />
                {hasPermission(role, 'invite') ? (
                    <Button
                        label="Invite"
                        icon="person-add"
                        variant={isOnlyMember ? 'solid' : 'tinted'}
                        onPress={() => navigation.navigate('GroupInvite', { groupId })}
                    />
                ) : null}
            </Row>
            {requestCount > 0 ? (
                <Banner
                    icon="hand-right-outline"
                    color="caution"
                    message={`${formatCount(requestCount, 'person wants', 'people want')} to join`}
                    action={{
                        label: 'Review',
                        onPress: () => navigation.navigate('GroupMembers', { groupId, tab: 'requested' }),
                    }}
                />
            ) : null}
        </>
    );
};
