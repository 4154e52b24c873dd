import { useEntrantSearch } from '../../../hooks/tournaments/useEntrantSearch';
import { Button } from '../../common/Button';
import { ChipsField } from '../../common/ChipsField';
import { QueryView } from '../../common/QueryView';
import { SearchField } from '../../common/SearchField';
import { Sheet } from '../../common/Sheet';
import { formatEntrantCount, getEntrantNoun } from '../tournamentTexts';

const MAX_OPTION_COUNT = 40;

export const EntrantPickerSheet = ({ tournament, value, onChange, isOpen, onClose }) => {
    const { query, entrants, searchText, setSearchText } = useEntrantSearch(tournament, { enabled: isOpen });
    const noun = getEntrantNoun(tournament);
    const isOwn = (entrant) => entrant.id === tournament.myEntrant?.id;
    const options = entrants
        .filter((entrant) => entrant.isCheckedIn)
        .sort((first, second) => isOwn(second) - isOwn(first) || first.seed - second.seed)
        .map((entrant) => ({ value: entrant.id, label: entrant.name }));
    return (
        <Sheet
            title={`Schedule by ${noun}`}
            isOpen={isOpen}
            onClose={onClose}
            footer={<Button label={`Show all ${noun}s`} variant="tinted" onPress={() => onChange(null)} />}
        >
            <SearchField label={`Search ${noun}s`} value={searchText} onChange={setSearchText} />
            <QueryView query={query}>
                {() => (
                    <ChipsField
                        label={formatEntrantCount(tournament, options.length)}
                        options={options.slice(0, MAX_OPTION_COUNT)}
                        value={value?.id}
                        onChange={(entrantId) => onChange(entrants.find((entrant) => entrant.id === entrantId))}
                        hint={options.length > MAX_OPTION_COUNT ? 'Search to find the others.' : null}
                    />
                )}
            </QueryView>
        </Sheet>
    );
};
