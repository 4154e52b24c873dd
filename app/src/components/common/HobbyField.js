import { foldText } from '@sevenish/core/common/text';
import { describeHobby, searchCatalog } from '@sevenish/core/hobbies/catalog';
import { MAX_HOBBY_NAME_LENGTH } from '@sevenish/core/hobbies/schemas';
import { useState } from 'react';
import { useMe } from '../../contexts/MeContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { Row } from './Row';
import { SearchField } from './SearchField';

const MAX_SUGGESTION_COUNT = 8;

function suggestHobbyNames(query) {
    if (foldText(query) === '') {
        return [];
    }
    const matches = searchCatalog(query).slice(0, MAX_SUGGESTION_COUNT);
    return [...new Set([...matches, describeHobby(query)].map((hobby) => hobby.name))];
}

/** Picks one hobby as `{ name }`: one of the member's own, or any other by search. `anyLabel` adds a null option. */
export const HobbyField = ({ label = 'Hobby', value, onChange, anyLabel, error, hint }) => {
    const me = useMe();
    const search = useDisclosure();
    const [query, setQuery] = useState('');
    const offeredNames = [...new Set([...me.hobbies, value].filter(Boolean).map((hobby) => hobby.name))];

    const selectHobby = (name) => {
        onChange({ name });
        setQuery('');
        search.close();
    };

    const renderHobbyChip = (name) => (
        <Chip
            key={name}
            role="radio"
            label={name}
            hobbyName={name}
            isSelected={name === value?.name}
            onPress={() => selectHobby(name)}
        />
    );

    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <Row wraps>
                {anyLabel ? (
                    <Chip role="radio" label={anyLabel} isSelected={!value} onPress={() => onChange(null)} />
                ) : null}
                {offeredNames.map(renderHobbyChip)}
                {search.isOpen ? null : (
                    <Chip role="button" label="Another hobby" icon="search" onPress={search.open} />
                )}
            </Row>
            {search.isOpen ? (
                <>
                    <SearchField
                        label="Search hobbies"
                        value={query}
                        onChange={setQuery}
                        maxLength={MAX_HOBBY_NAME_LENGTH}
                        autoFocus
                    />
                    <Row wraps>{suggestHobbyNames(query).map(renderHobbyChip)}</Row>
                </>
            ) : null}
        </FieldFrame>
    );
};
