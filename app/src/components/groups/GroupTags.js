import { formatCount } from '@sevenish/core/common/text';
import { getRoleLabel, GROUP_TYPE_LABELS } from '@sevenish/core/groups/labels';
import { isGroupFull } from '@sevenish/core/groups/limits';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { HobbyTag } from '../common/HobbyTag';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { GROUP_TYPE_DETAILS } from './groupTypes';

function getStatusTag(group) {
    const { type, role, membershipStatus } = group;
    if (role) {
        return hasPermission(role, 'manageMembers')
            ? { label: getRoleLabel(type, role), icon: 'ribbon', color: 'brandText' }
            : null;
    }
    if (membershipStatus === 'invited') {
        return { label: 'Invited', icon: 'mail-open', color: 'brandText' };
    }
    if (membershipStatus === 'requested') {
        return { label: 'Requested', icon: 'time', color: 'caution' };
    }
    return isGroupFull(group) ? { label: 'Full', color: 'caution' } : null;
}

const getRequestTag = ({ requestCount }) => ({
    label: formatCount(requestCount, 'request'),
    icon: 'hand-right',
    color: 'caution',
});

/** A group's hobby, its type unless it is public, and the viewer's relation to it. */
export const GroupTags = ({ group, showsRequestCount = false, children }) => {
    const statusTag = showsRequestCount && group.requestCount > 0 ? getRequestTag(group) : getStatusTag(group);
    return (
        <Row wraps gap={4}>
            <HobbyTag hobbyName={group.hobby.name} />
            {group.type === 'public' ? null : (
                <Tag label={GROUP_TYPE_LABELS[group.type]} icon={GROUP_TYPE_DETAILS[group.type].icon} />
            )}
            {statusTag ? <Tag {...statusTag} /> : null}
            {children}
        </Row>
    );
};
