import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays FactTiles or FigureTiles out in two columns. */
export const TileGrid = ({ children }) => (
    <View style={styles.grid}>
        {Children.toArray(children).map((tile) => (
            <View key={tile.key} style={styles.cell}>
                {tile}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    cell: { flexGrow: 1, flexBasis: '40%' },
});
