import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Column } from '../../common/Column';
import { NameText } from '../../common/NameText';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';

/** A member in a report. It does not open their profile, which a moderator may be unable to see. */
export const PartyRow = ({ party, subtitle, avatarSize = 44 }) => (
    <Row gap={12}>
        <Avatar person={party} size={avatarSize} />
        <Column gap={0} fills>
            <NameText variant="small" numberOfLines={2}>
                {party.displayName}
            </NameText>
            <AppText variant="caption" color="quiet" numberOfLines={2}>
                {subtitle}
            </AppText>
        </Column>
        <Column gap={4}>
            {party.isMinor ? <Tag label="Under 18" color="caution" /> : null}
            {party.isSuspended ? <Tag label="Suspended" color="bad" /> : null}
        </Column>
    </Row>
);
