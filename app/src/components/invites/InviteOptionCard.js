import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';

export const InviteOptionCard = ({ icon, title, description, children }) => (
    <Card>
        <Row gap={12}>
            <IconDisc icon={icon} size={48} />
            <Column gap={0} fills>
                <AppText isBold>{title}</AppText>
                <AppText variant="small" color="quiet">
                    {description}
                </AppText>
            </Column>
        </Row>
        {children}
    </Card>
);
