import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { eventQueries } from '../../services/eventService';
import { PEOPLE_PATHS, sendBondRequest } from '../../services/peopleService';
import { Button } from '../common/Button';
import { PersonRow } from '../common/PersonRow';
import { Section } from '../common/Section';

const COLLAPSED_ROW_COUNT = 3;

export const BondSuggestionsSection = ({ event }) => {
    const suggestionsRequest = eventQueries.bondSuggestions(event.id);
    const people = useApiQuery(suggestionsRequest).data?.items ?? [];
    const fullList = useDisclosure();
    const request = useApiMutation(
        (addresseeId) => sendBondRequest({ addresseeId, note: `We met at ${event.title}.` }),
        {
            invalidates: [...PEOPLE_PATHS, suggestionsRequest.path],
            successMessage: 'Bond request sent.',
        },
    );
    if (people.length === 0) {
        return null;
    }
    const shownPeople = fullList.isOpen ? people : people.slice(0, COLLAPSED_ROW_COUNT);
    return (
        <Section
            title="People you met"
            action={shownPeople.length < people.length ? { label: 'Show more', onPress: fullList.open } : null}
        >
            {shownPeople.map((person) => (
                <PersonRow key={person.id} person={person}>
                    <Button
                        label="Bond"
                        aria-label={`Send bond request to ${person.displayName}`}
                        icon="person-add"
                        variant="tinted"
                        isCompact
                        isBusy={request.isPending && request.variables === person.id}
                        onPress={() => request.mutate(person.id)}
                    />
                </PersonRow>
            ))}
        </Section>
    );
};
