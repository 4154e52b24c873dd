import { StyleSheet, View } from 'react-native';
import { HobbyTag } from '../common/HobbyTag';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';

// The number of tags that usually fit on one line, including "+N".
const LINE_TAG_COUNT = 3;
const MAX_SHARED_TAG_COUNT = 6;

/** Shared hobbies in their own colours, then a few others in grey, then "+N" for the rest. */
export const HobbyTagRow = ({ sharedHobbies, otherHobbies = [] }) => {
    const shownShared = sharedHobbies.slice(0, MAX_SHARED_TAG_COUNT);
    const remainingTagCount = LINE_TAG_COUNT - sharedHobbies.length;
    const shownOthers =
        otherHobbies.length <= remainingTagCount
            ? otherHobbies
            : otherHobbies.slice(0, Math.max(0, remainingTagCount - 1));
    const hiddenCount = sharedHobbies.length + otherHobbies.length - shownShared.length - shownOthers.length;
    const tags = [
        ...shownShared.map(({ id, name, level }) => <HobbyTag key={id} hobbyName={name} level={level} />),
        ...shownOthers.map(({ id, name }) => <HobbyTag key={id} hobbyName={name} isMuted />),
    ];
    return (
        <Row wraps gap={6}>
            {tags.slice(0, -1)}
            {/* "+N" wraps together with the last tag, so it never has a line to itself. */}
            <Row gap={6} style={styles.ending}>
                <View style={styles.lastTag}>{tags.at(-1)}</View>
                {hiddenCount > 0 ? <Tag label={`+${hiddenCount}`} /> : null}
            </Row>
        </Row>
    );
};

const styles = StyleSheet.create({
    ending: { maxWidth: '100%' },
    lastTag: { flexShrink: 1 },
});
