import { moveItem } from '@sevenish/core/common/collections';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { Chip } from '../../common/Chip';
import { FieldFrame } from '../../common/FieldFrame';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';

/** An ordered choice among the keys of `labels`. */
export const TieBreaksField = ({ labels, value, onChange }) => {
    const styles = useStyles();
    const unusedTieBreaks = Object.keys(labels).filter((tieBreak) => !value.includes(tieBreak));
    return (
        <FieldFrame label="Tie-breaks, in order" hint="If all of them are level, the better seed ranks first.">
            {value.map((tieBreak, index) => (
                <Row key={tieBreak} gap={0} style={styles.row}>
                    <AppText color="brandText" isBold style={styles.position}>
                        {index + 1}
                    </AppText>
                    <AppText style={styles.label}>{labels[tieBreak]}</AppText>
                    {index > 0 ? (
                        <IconButton
                            icon="arrow-up"
                            label={`Move ${labels[tieBreak]} up`}
                            onPress={() => onChange(moveItem(value, index, index - 1))}
                        />
                    ) : null}
                    <IconButton
                        icon="close"
                        color="quiet"
                        label={`Remove ${labels[tieBreak]}`}
                        onPress={() => onChange(value.filter((other) => other !== tieBreak))}
                    />
                </Row>
            ))}
            <Row wraps>
                {unusedTieBreaks.map((tieBreak) => (
                    <Chip
                        key={tieBreak}
                        role="button"
                        icon="add"
                        label={labels[tieBreak]}
                        aria-label={`Add ${labels[tieBreak]}`}
                        onPress={() => onChange([...value, tieBreak])}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
};

const useStyles = createThemedStyles((colors) => ({
    row: { paddingLeft: 12, borderRadius: 12, backgroundColor: colors.field },
    position: { minWidth: 24 },
    label: { flex: 1 },
}));
