import { StyleSheet } from 'react-native';
import { Banner } from '../../common/Banner';
import { FieldFrame } from '../../common/FieldFrame';
import { Icon } from '../../common/Icon';
import { NameText } from '../../common/NameText';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';

const MAX_LISTED_ROW_COUNT = 100;

const STATUS_LABELS = { repeated: 'Duplicate', entered: 'Already entered', too_long: 'Too long' };

/** Shows a result of parsePastedNames. Names that will be left out come first. */
export const PastePreview = ({ rows, skippedLines, hasIgnoredColumns }) => {
    if (rows.length + skippedLines.length === 0) {
        return null;
    }
    const omittedRows = rows.filter((row) => row.status !== 'new');
    const listedRows = [...omittedRows, ...rows.filter((row) => row.status === 'new')].slice(0, MAX_LISTED_ROW_COUNT);
    return (
        <FieldFrame
            label="Preview"
            valueLabel={omittedRows.length > 0 ? `${omittedRows.length} left out` : null}
            hint={rows.length > listedRows.length ? `And ${rows.length - listedRows.length} more.` : null}
        >
            {hasIgnoredColumns ? (
                <Banner
                    color="caution"
                    message="Several columns hold text, so only the first is used. To choose, add a heading row with Name, or First name and Surname."
                />
            ) : null}
            {skippedLines.length > 0 ? (
                <Banner color="quiet" message={`Not read as names: ${skippedLines.join(' · ')}`} />
            ) : null}
            {listedRows.map(({ name, status }, index) => (
                <Row key={index} style={styles.row}>
                    <Icon
                        name={status === 'new' ? 'checkmark-circle' : 'remove-circle'}
                        color={status === 'new' ? 'good' : 'caution'}
                    />
                    <NameText numberOfLines={1} isBold={false} style={styles.name}>
                        {name}
                    </NameText>
                    {status === 'new' ? null : <Tag label={STATUS_LABELS[status]} color="caution" />}
                </Row>
            ))}
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    row: { minHeight: 28 },
    name: { flex: 1 },
});
