import { addressListInputSchema } from '@sevenish/core/invites/schemas';
import { useState } from 'react';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ScrollContent } from '../common/ScrollContent';
import { Tabs } from '../common/Tabs';
import { EmailInvitePanel } from './EmailInvitePanel';
import { PersonalLinkCard } from './PersonalLinkCard';

/**
 * The ways to invite people to a target called `title`: the feature's own `peoplePanel`, e-mail, and a link.
 * It opens on the link unless that panel `hasPeople` to offer.
 */
export const InviteTabs = ({
    targetKind,
    targetId,
    title,
    peopleLabel,
    peoplePanel,
    hasPeople,
    extraLinkCard = null,
}) => {
    const [selectedTab, setSelectedTab] = useState(null);
    const tab = selectedTab ?? (hasPeople ? 'people' : 'link');
    // Held here, so that typed addresses survive a change of tab.
    const addressForm = useSchemaForm(addressListInputSchema, { addresses: '' }, { mode: 'onSubmit' });
    useDiscardGuard({ isDirty: addressForm.formState.isDirty, isSaved: () => false });

    const target = { targetKind, targetId };
    const tabs = [
        { value: 'people', label: peopleLabel },
        { value: 'email', label: 'E-mail' },
        { value: 'link', label: 'Link or QR' },
    ];
    return (
        <>
            <Tabs tabs={tabs} value={tab} onChange={setSelectedTab} />
            {tab === 'people' ? peoplePanel : null}
            {tab === 'email' ? <EmailInvitePanel target={target} form={addressForm} /> : null}
            {tab === 'link' ? (
                <ScrollContent>
                    <PersonalLinkCard target={target} targetTitle={title} />
                    {extraLinkCard}
                </ScrollContent>
            ) : null}
        </>
    );
};
