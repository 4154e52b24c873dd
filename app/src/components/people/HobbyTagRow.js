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
    return (
        <Row wraps gap={6}>
            {shownShared.map(({ id, name, level }) => (
                <HobbyTag key={id} hobbyName={name} level={level} />
            ))}
            {shownOthers.map(({ id, name }) => (
                <HobbyTag key={id} hobbyName={name} isMuted />
            ))}
            {hiddenCount > 0 ? <Tag label={`+${hiddenCount}`} /> : null}
        </Row>
    );
};
