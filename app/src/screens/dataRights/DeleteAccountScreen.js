import { isolateRightToLeft } from '@sevenish/core/common/text';
import { ERASURE_DELAY_DAYS } from '@sevenish/core/dataRights/deletion';
import { useState } from 'react';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/common/Footer';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { DeletionEffects } from '../../components/dataRights/DeletionEffects';
import { SuccessorRow } from '../../components/dataRights/SuccessorRow';
import { useSession } from '../../contexts/SessionContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { dataRightsQueries, requestDeletion } from '../../services/dataRightsService';

export const DeleteAccountScreen = () => {
    const { forgetMember } = useSession();
    const groupsQuery = useApiQuery(dataRightsQueries.ledGroups);
    const [erasesMessages, setErasesMessages] = useState(false);
    const [successorsByGroupId, setSuccessorsByGroupId] = useState({});
    const deletion = useApiMutation(requestDeletion, {
        successMessage: `Your account will be erased in ${ERASURE_DELAY_DAYS} days.`,
        onSuccess: forgetMember,
    });

    const confirmDeletion = () => {
        const question = {
            title: 'Delete your account?',
            message: 'You leave your groups and plans now, even if you keep the account later.',
            confirmLabel: 'Delete account',
        };
        const idPairs = Object.entries(successorsByGroupId).map(([groupId, person]) => [groupId, person.id]);
        deletion.confirmAndMutate(question, { erasesMessages, successorIdsByGroupId: Object.fromEntries(idPairs) });
    };

    const renderGroup = (group) =>
        group.willClose ? (
            <Banner
                key={group.id}
                icon="warning-outline"
                color="caution"
                message={`${isolateRightToLeft(group.name)} will close.`}
            />
        ) : (
            <SuccessorRow
                key={group.id}
                group={group}
                successor={successorsByGroupId[group.id]}
                onChange={(person) => setSuccessorsByGroupId({ ...successorsByGroupId, [group.id]: person })}
            />
        );

    const renderContent = ({ items: groups }) => (
        <>
            <ScrollContent isFlush>
                <Section title="What happens">
                    <DeletionEffects />
                    <SwitchRow
                        icon="chatbubbles-outline"
                        title="Erase my messages too"
                        description="Removes what you wrote from every chat"
                        value={erasesMessages}
                        onChange={setErasesMessages}
                    />
                </Section>
                {groups.length > 0 ? <Section title="Groups you lead">{groups.map(renderGroup)}</Section> : null}
            </ScrollContent>
            <Footer>
                <Button
                    label="Request account deletion"
                    color="bad"
                    isBusy={deletion.isPending}
                    onPress={confirmDeletion}
                />
            </Footer>
        </>
    );

    return (
        <Screen title="Delete account">
            <QueryView query={groupsQuery} waitsForRefetch>
                {renderContent}
            </QueryView>
        </Screen>
    );
};
