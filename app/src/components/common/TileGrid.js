import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

// Above this, a word such as "Intermediate" is wider than half of the screen allows.
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Lays FactTiles or FigureTiles out in two columns, or in one for large text. */
export const TileGrid = ({ children }) => {
    const isSingleColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
    return (
        <View style={styles.grid}>
            {Children.toArray(children).map((tile) => (
                <View key={tile.key} style={[styles.cell, isSingleColumn && styles.fullWidthCell]}>
                    {tile}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    cell: { flexGrow: 1, flexBasis: '40%' },
    fullWidthCell: { flexBasis: '100%' },
});
