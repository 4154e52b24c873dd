import { LEVEL_LABELS, LEVELS } from '@sevenish/core/hobbies/schemas';
import { StyleSheet, View } from 'react-native';
import { getTint } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { HobbyIcon } from '../common/HobbyIcon';
import { NameText } from '../common/NameText';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

/** Lists `hobbies`, each with a meter of its level. It renders nothing for an empty list. */
export const HobbiesSection = ({ title, hobbies }) => {
    const { colors } = useTheme();
    if (hobbies.length === 0) {
        return null;
    }

    const renderHobby = ({ id, name, category, level }) => {
        const hue = colors.hues[category];
        const getBarStyle = (index) => ({
            height: 8 + 4 * index,
            backgroundColor: index <= LEVELS.indexOf(level) ? hue : colors.outline,
        });
        return (
            <Row key={id} gap={12}>
                <View style={[styles.disc, { backgroundColor: getTint(hue) }]}>
                    <HobbyIcon hobbyName={name} size={22} />
                </View>
                <NameText style={styles.name}>{name}</NameText>
                {level ? (
                    <>
                        <AppText variant="small" color="quiet">
                            {LEVEL_LABELS[level]}
                        </AppText>
                        <Row gap={2} style={styles.meter}>
                            {LEVELS.map((key, index) => (
                                <View key={key} style={[styles.bar, getBarStyle(index)]} />
                            ))}
                        </Row>
                    </>
                ) : null}
            </Row>
        );
    };

    return <Section title={title}>{hobbies.map(renderHobby)}</Section>;
};

const styles = StyleSheet.create({
    disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 20 },
    name: { flex: 1, minWidth: 0 },
    meter: { alignItems: 'flex-end' },
    bar: { width: 5, borderRadius: 2 },
});
