import { StyleSheet, View } from 'react-native';
import { IconLine } from '../common/IconLine';

/** A wrapping row of `facts`, which are IconLine props. Falsy entries are skipped. */
export const FactsRow = ({ facts }) => (
    <View style={styles.row}>
        {facts.filter(Boolean).map((fact) => (
            <IconLine key={fact.icon} {...fact} />
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
