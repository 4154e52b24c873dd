import { formatTimeAgo } from '@sevenish/core/time/format';
import { Card } from '../common/Card';
import { PersonRow } from '../common/PersonRow';
import { Quote } from '../common/Quote';
import { HobbyTagRow } from './HobbyTagRow';
import { RequestButtons } from './RequestButtons';

export const BondRequestCard = ({ bond, actions }) => (
    <Card>
        <PersonRow person={bond.person} avatarSize={56} subtitle={formatTimeAgo(bond.createdAt)} />
        {bond.sharedHobbies.length > 0 ? <HobbyTagRow sharedHobbies={bond.sharedHobbies} /> : null}
        {bond.note ? <Quote text={bond.note} /> : null}
        <RequestButtons bond={bond} actions={actions} />
    </Card>
);
