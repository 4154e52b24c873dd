import { listTableColumns } from '@sevenish/core/tournaments/tableColumns';
import { getTieBreakLabel } from '@sevenish/core/tournaments/tieBreaks';
import { useWindowDimensions } from 'react-native';
import { useApiList } from '../../../hooks/useApiList';
import { tournamentQueries } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { QueryList } from '../../common/QueryList';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';

// Below this width in unscaled points, the won, drawn and lost columns would leave no room for names.
const MIN_FULL_TABLE_WIDTH = 380;

/** The tables form one flat list, so that a Swiss of 512 is virtualised too. */
const listRows = (tables) => tables.flatMap((table) => table.rows.map((row) => ({ id: row.entrant.id, table, row })));

export const TablesTab = ({ tournament }) => {
    const { scoring, format } = tournament;
    const query = useApiList(tournamentQueries.tables(tournament.eventId));
    const { width, fontScale } = useWindowDimensions();
    const columns = listTableColumns(scoring, { isCompact: width / fontScale < MIN_FULL_TABLE_WIDTH });
    const tieBreakLabels = [...scoring.tieBreaks, 'seed'].map((tieBreak) => getTieBreakLabel(tieBreak, scoring.preset));

    const renderRow = ({ table, row }) => (
        <>
            {row.rank === 1 ? <TableHeader tournament={tournament} table={table} columns={columns} /> : null}
            <TableRow tournament={tournament} row={row} columns={columns} isLast={row.rank === table.rows.length} />
        </>
    );

    return (
        <QueryList
            query={query}
            items={listRows(query.data?.items ?? [])}
            renderItem={renderRow}
            getItemType={({ row }) => (row.rank === 1 ? 'first' : 'other')}
            ItemSeparatorComponent={null}
            header={
                <Column gap={4}>
                    <AppText variant="caption" color="quiet">
                        Tie-breaks: {tieBreakLabels.join(' › ')}
                    </AppText>
                    {format.qualifierCount > 0 ? (
                        <AppText variant="caption" color="good" isBold>
                            A circled rank goes through as things stand.
                        </AppText>
                    ) : null}
                </Column>
            }
        />
    );
};
