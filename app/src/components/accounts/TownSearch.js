import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTownSearch } from '../../hooks/map/useTownSearch';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { SettingsRow } from '../common/SettingsRow';

const MAX_RESULT_COUNT = 5;

export const TownSearch = ({ error, onSelect }) => {
    const [searchText, setSearchText] = useState('');
    const townsQuery = useTownSearch(searchText);

    const selectTown = (town) => {
        Keyboard.dismiss();
        setSearchText('');
        onSelect(town);
    };

    const renderTowns = ({ items: towns }) =>
        towns.length === 0 ? (
            <AppText variant="small" color="quiet">
                No town has that name. Try the nearest larger one.
            </AppText>
        ) : (
            <Column gap={0}>
                {towns.slice(0, MAX_RESULT_COUNT).map((town) => (
                    <SettingsRow
                        key={town.id}
                        icon="business-outline"
                        title={town.name}
                        description={town.regionLabel}
                        trailing={null}
                        onPress={() => selectTown(town)}
                    />
                ))}
            </Column>
        );

    return (
        <Column>
            <SearchField label="Search for your city" value={searchText} onChange={setSearchText} error={error} />
            {searchText.trim() ? <QueryView query={townsQuery}>{renderTowns}</QueryView> : null}
        </Column>
    );
};
