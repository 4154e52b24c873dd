import { foldText } from '@sevenish/core/common/text';
import { useState } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Banner } from '../common/Banner';
import { Column } from '../common/Column';
import { FieldFrame } from '../common/FieldFrame';
import { SearchField } from '../common/SearchField';
import { SettingsRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';
import { SelectBox } from './SelectBox';

const MAX_SHOWN_COUNT = 8;

function searchOptions(options, searchText, suggestedCodes) {
    const key = foldText(searchText);
    const firstCodes = key === '' ? suggestedCodes : [key.toUpperCase()];
    const firstOptions = firstCodes.flatMap((code) => options.filter((option) => option.code === code));
    const matches = key === '' ? [] : options.filter(({ code, name }) => foldText(`${code} ${name}`).includes(key));
    return [...new Set([...firstOptions, ...matches])].slice(0, MAX_SHOWN_COUNT);
}

/** Picks a code from a long list of `{ code, name }` by search. `suggestedCodes` show before anything is typed. */
export const CodeSelectField = ({
    label,
    options,
    suggestedCodes,
    formatValue = String,
    value,
    onChange,
    error,
    style,
}) => {
    const sheet = useDisclosure();
    const [searchText, setSearchText] = useState('');
    const shownOptions = searchOptions(options, searchText, [value, ...suggestedCodes]);

    const selectCode = (code) => {
        onChange(code);
        setSearchText('');
        sheet.close();
    };

    return (
        <FieldFrame label={label} error={error} style={style}>
            <SelectBox
                label={label}
                text={value ? formatValue(value) : 'Choose'}
                isPlaceholder={!value}
                error={error}
                onPress={sheet.open}
            />
            <Sheet title={label} isOpen={sheet.isOpen} onClose={sheet.close}>
                <SearchField label="Search by name or code" value={searchText} onChange={setSearchText} />
                {shownOptions.length === 0 ? (
                    <Banner icon="search-outline" color="quiet" message="Nothing has that name or code." />
                ) : null}
                <Column gap={0}>
                    {shownOptions.map(({ code, name }) => (
                        <SettingsRow
                            key={code}
                            role="radio"
                            aria-checked={code === value}
                            title={name}
                            trailing={
                                code === value ? (
                                    <Tag label={code} icon="checkmark" color="brandText" />
                                ) : (
                                    <Tag label={code} />
                                )
                            }
                            onPress={() => selectCode(code)}
                        />
                    ))}
                </Column>
            </Sheet>
        </FieldFrame>
    );
};
