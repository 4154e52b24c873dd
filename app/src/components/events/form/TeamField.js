import { TEAM_COLOR_LABELS } from '@sevenish/core/events/labels';
import { getTint } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Column } from '../../common/Column';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { TextField } from '../../common/TextField';
import { Touchable } from '../../common/Touchable';
import { TeamShirt } from '../teams/TeamShirt';

/** One team's name and shirt colour. `onRemove` is absent while the match has only the minimum of teams. */
export const TeamField = ({ label, team, error, onChange, onRemove }) => {
    const styles = useStyles();
    const palette = useDisclosure();

    const selectColor = (color) => {
        onChange({ ...team, color });
        palette.close();
    };

    return (
        <Column>
            <Row style={styles.row}>
                <Touchable
                    aria-label={`${label} colour: ${TEAM_COLOR_LABELS[team.color]}`}
                    aria-expanded={palette.isOpen}
                    onPress={palette.isOpen ? palette.close : palette.open}
                    style={styles.swatch}
                >
                    <TeamShirt color={team.color} />
                </Touchable>
                <TextField
                    aria-label={`${label} name`}
                    placeholder="Team name"
                    autoCapitalize="words"
                    value={team.name}
                    onChange={(name) => onChange({ ...team, name })}
                    error={error}
                    trailing={
                        onRemove ? (
                            <IconButton
                                icon="trash-outline"
                                color="quiet"
                                label={`Remove ${label}`}
                                onPress={onRemove}
                            />
                        ) : null
                    }
                    style={styles.name}
                />
            </Row>
            {palette.isOpen ? (
                <Row wraps role="radiogroup" aria-label={`${label} colour`}>
                    {Object.entries(TEAM_COLOR_LABELS).map(([color, colorLabel]) => (
                        <Touchable
                            key={color}
                            role="radio"
                            aria-label={colorLabel}
                            aria-checked={color === team.color}
                            onPress={() => selectColor(color)}
                            style={[styles.swatch, color === team.color && styles.selected]}
                        >
                            <TeamShirt color={color} />
                        </Touchable>
                    ))}
                </Row>
            ) : null}
        </Column>
    );
};

const useStyles = createThemedStyles((colors) => ({
    row: { alignItems: 'flex-start' },
    name: { flex: 1 },
    swatch: {
        width: 50,
        height: 50,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: 8,
        borderColor: colors.outline,
        backgroundColor: colors.field,
    },
    selected: { borderColor: colors.brand, backgroundColor: getTint(colors.brand) },
}));
