import { formatOrdinal } from '@sevenish/core/tournaments/labels';
import { getTieBreakLabel } from '@sevenish/core/tournaments/tieBreaks';
import { View } from 'react-native';
import { getTint, GUTTER } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useOpenTournamentScreen } from '../../../hooks/tournaments/useOpenTournamentScreen';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { NameText } from '../../common/NameText';
import { Row } from '../../common/Row';
import { Touchable } from '../../common/Touchable';
import { TableCells } from './TableCells';

function getRemark({ isWithdrawn, decidedBy }, scoring) {
    if (isWithdrawn) {
        return 'Withdrawn';
    }
    return decidedBy && `Tie-break: ${getTieBreakLabel(decidedBy, scoring.preset)}`;
}

export const TableRow = ({ tournament, row, columns, isLast }) => {
    const styles = useStyles();
    const openScreen = useOpenTournamentScreen(tournament);
    const { entrant, rank, isQualifying } = row;
    const isOwn = entrant.id === tournament.myEntrant?.id;
    const remark = getRemark(row, tournament.scoring);
    const figures = columns.map((column) => `${column.label} ${column.formatValue(row)}`);
    const label = [formatOrdinal(rank), entrant.name, ...figures, remark, isQualifying && 'going through'];
    return (
        <Touchable
            aria-label={label.filter(Boolean).join(', ')}
            onPress={() => openScreen('TournamentEntrant', { entrantId: entrant.id })}
            style={[styles.row, isLast && styles.lastRow]}
        >
            <View style={[styles.rank, isQualifying && styles.qualifyingRank]}>
                <AppText variant="caption" color={isQualifying ? 'good' : 'quiet'} isBold>
                    {rank}
                </AppText>
            </View>
            <Column gap={0} fills>
                <Row gap={4}>
                    <NameText
                        variant="small"
                        color={isOwn ? 'brandText' : 'text'}
                        numberOfLines={2}
                        style={styles.name}
                    >
                        {entrant.name}
                    </NameText>
                    <TableCells columns={columns} getText={(column) => column.formatValue(row)} />
                </Row>
                {remark ? (
                    <AppText variant="caption" color="quiet">
                        {remark}
                    </AppText>
                ) : null}
            </Column>
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: 48,
        paddingVertical: 6,
        paddingLeft: 8,
        paddingRight: 4,
        borderWidth: 1,
        borderTopWidth: 0,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    lastRow: { marginBottom: GUTTER, borderBottomLeftRadius: 16, borderBottomRightRadius: 16 },
    rank: { minWidth: 26, minHeight: 26, alignItems: 'center', justifyContent: 'center', borderRadius: 13 },
    qualifyingRank: { borderWidth: 1, borderColor: colors.good, backgroundColor: getTint(colors.good) },
    name: { flex: 1, minWidth: 0 },
}));
