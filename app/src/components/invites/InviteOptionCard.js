import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';

export const InviteOptionCard = ({ icon, title, description, children }) => (
    <Card>
        <InfoRow icon={icon} title={title} text={description} />
        {children}
    </Card>
);
