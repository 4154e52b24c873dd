import { hasPermission } from '@sevenish/core/groups/permissions';
import { CustomerAccountSection } from './customers/CustomerAccountSection';
import { DocumentsSection } from './documents/DocumentsSection';

/** What a business group's page adds for its members. */
export const BusinessGroupSections = ({ group }) => {
    if (group.type !== 'business' || !hasPermission(group.role, 'participate')) {
        return null;
    }
    return (
        <>
            <DocumentsSection group={group} />
            {group.role === 'customer' ? <CustomerAccountSection groupId={group.id} /> : null}
        </>
    );
};
