import { listReadableLogKinds } from '@sevenish/core/business/logKinds';
import { toWallClock } from '@sevenish/core/time/wallClock';
import { useState } from 'react';
import { useApiList } from '../../../hooks/useApiList';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { businessQueries } from '../../../services/businessService';
import { Column } from '../../common/Column';
import { EmptyState } from '../../common/EmptyState';
import { IconButton } from '../../common/IconButton';
import { QueryList } from '../../common/QueryList';
import { Row } from '../../common/Row';
import { ChipScroller } from '../ChipScroller';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { ExportRow } from '../ExportRow';
import { SelectBox } from '../SelectBox';
import { Toolbar } from '../Toolbar';
import { LogEntryCard } from './LogEntryCard';
import { LOG_KIND_DETAILS } from './logKinds';

const getDate = (entry) => entry && toWallClock(entry.at).date;

export const LogTab = ({ dashboard }) => {
    const { groupId, role } = dashboard;
    const [kind, setKind] = useState(undefined);
    const [person, setPerson] = useState(null);
    const picker = useDisclosure();
    const filters = { kind, subjectId: person?.id };
    const query = useApiList(businessQueries.log(groupId, filters));

    const kindOptions = [
        { value: undefined, label: 'All' },
        ...listReadableLogKinds(role).map((value) => ({ value, label: LOG_KIND_DETAILS[value].label })),
    ];

    const selectPerson = (selectedPerson) => {
        setPerson(selectedPerson);
        picker.close();
    };

    return (
        <>
            <Toolbar>
                <ExportRow dashboard={dashboard} listName="log" filters={filters}>
                    <Row>
                        <Column fills>
                            <SelectBox
                                label="Person"
                                icon="person-outline"
                                text={`About ${person?.displayName ?? 'anyone'}`}
                                onPress={picker.open}
                            />
                        </Column>
                        {person ? (
                            <IconButton
                                icon="close-circle"
                                label="Show everyone"
                                color="quiet"
                                onPress={() => setPerson(null)}
                            />
                        ) : null}
                    </Row>
                </ExportRow>
                <ChipScroller label="Kind" options={kindOptions} value={kind} onChange={setKind} />
            </Toolbar>
            <QueryList
                // No row takes focus, so a keyboard scrolls the list itself.
                tabIndex={0}
                key={JSON.stringify(filters)}
                query={query}
                renderItem={(entry, index) => (
                    <LogEntryCard entry={entry} startsDay={getDate(entry) !== getDate(query.data.items[index - 1])} />
                )}
                empty={
                    <EmptyState
                        icon="time-outline"
                        title="Nothing in the log matches"
                        message="Try another kind or person."
                    />
                }
            />
            <CustomerPickerSheet
                title="Entries about"
                groupId={groupId}
                includesTeam
                onSelect={selectPerson}
                isOpen={picker.isOpen}
                onClose={picker.close}
            />
        </>
    );
};
