import { HobbyTag } from '../common/HobbyTag';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';

const MIN_SHOWN_COUNT = 3;

/** Every shared hobby in its own colour, then a few others in grey, then "+N" for the rest. */
export const HobbyTagRow = ({ sharedHobbies, otherHobbies = [] }) => {
    const shownOthers = otherHobbies.slice(0, Math.max(0, MIN_SHOWN_COUNT - sharedHobbies.length));
    const hiddenCount = otherHobbies.length - shownOthers.length;
    return (
        <Row wraps gap={6}>
            {sharedHobbies.map(({ id, name, level }) => (
                <HobbyTag key={id} hobbyName={name} level={level} />
            ))}
            {shownOthers.map(({ id, name }) => (
                <HobbyTag key={id} hobbyName={name} isMuted />
            ))}
            {hiddenCount > 0 ? <Tag label={`+${hiddenCount}`} /> : null}
        </Row>
    );
};
