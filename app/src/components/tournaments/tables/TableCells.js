import { StyleSheet } from 'react-native';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Row';

const MAX_FONT_SCALE = 1.2;

/** The figure columns of a table's header or row. The last one holds the points. */
export const TableCells = ({ columns, getText, variant = 'small' }) => (
    <Row gap={0}>
        {columns.map((column, index) => {
            const isPoints = index === columns.length - 1;
            return (
                <AppText
                    key={column.heading}
                    variant={variant}
                    color={isPoints ? 'text' : 'quiet'}
                    isBold={isPoints}
                    isCentered
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={column.heading.length > 1 ? styles.wide : styles.narrow}
                >
                    {getText(column)}
                </AppText>
            );
        })}
    </Row>
);

const styles = StyleSheet.create({
    narrow: { minWidth: 22 },
    wide: { minWidth: 36 },
});
