import { findVenue } from '@sevenish/core/tournaments/timetable';
import { View } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { TableCells } from './TableCells';

export const TableHeader = ({ tournament: { timetable, format }, table, columns }) => {
    const styles = useStyles();
    return (
        <Row style={styles.header}>
            <Column gap={0} fills>
                <AppText role="heading" aria-level={2} variant="subtitle">
                    {table.label}
                </AppText>
                {timetable.venues.length > 1 && format.poolCount > 1 ? (
                    <AppText variant="caption" color="quiet" numberOfLines={1}>
                        {findVenue(timetable, table.venueId).name}
                    </AppText>
                ) : null}
            </Column>
            <View aria-hidden>
                <TableCells columns={columns} variant="caption" getText={(column) => column.heading} />
            </View>
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    header: {
        paddingVertical: 12,
        paddingLeft: 12,
        paddingRight: 4,
        borderWidth: 1,
        borderTopLeftRadius: 16,
        borderTopRightRadius: 16,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
}));
