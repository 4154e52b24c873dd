import { useState } from 'react';
import { useApiList } from '../../hooks/useApiList';
import { proposalQueries } from '../../services/proposalService';
import { VOTE_CHOICES } from '../../utils/proposals/labels';
import { AppText } from '../common/AppText';
import { PersonRow } from '../common/PersonRow';
import { QueryList } from '../common/QueryList';
import { Spinner } from '../common/Spinner';
import { Tabs } from '../common/Tabs';

// Keeps the header on screen while another tab loads.
const EMPTY_PAGES = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** Lists who gave each answer to `option`, below `header`. */
export const VoterList = ({ proposalId, option, header }) => {
    const [answer, setAnswer] = useState('yes');
    const request = proposalQueries.votes({ proposalId, optionId: option.id }, answer);
    const votesQuery = useApiList(request, { placeholderData: EMPTY_PAGES });
    const tabs = VOTE_CHOICES.map((choice) => ({
        value: choice.answer,
        label: choice.label,
        count: option.counts[choice.answer],
    }));
    const emptyNote = (
        <AppText variant="small" color="quiet" isCentered>
            {option.counts[answer] > 0 ? "These names aren't shown to you." : `Nobody has said ${answer}.`}
        </AppText>
    );
    return (
        <QueryList
            query={votesQuery}
            header={
                <>
                    {header}
                    <Tabs tabs={tabs} value={answer} onChange={setAnswer} />
                </>
            }
            renderItem={({ person }) => <PersonRow person={person} />}
            empty={votesQuery.isPlaceholderData ? <Spinner /> : emptyNote}
        />
    );
};
