import { Avatar } from '../common/Avatar';
import { IconDisc } from '../common/IconDisc';

/** An entrant's photo or initials. A side that is not known yet gets a question mark. */
export const EntrantAvatar = ({ entrant, size = 40, style }) =>
    entrant ? (
        <Avatar
            person={{ id: entrant.id, displayName: entrant.name, photoUrl: entrant.photoUrl }}
            size={size}
            style={style}
        />
    ) : (
        <IconDisc icon="help" color="quiet" size={size} />
    );
