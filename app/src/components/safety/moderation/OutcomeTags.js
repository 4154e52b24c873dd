import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';

const OUTCOME_LABELS = {
    remove_content: 'Content removed',
    suspend_business: 'Business suspended',
    suspend_member: 'Member suspended',
};

export const OutcomeTags = ({ actions }) => (
    <Row wraps gap={6}>
        {actions.length === 0 ? <Tag icon="close-circle" label="Dismissed" /> : null}
        {actions.map((action) => (
            <Tag key={action} icon="checkmark-circle" label={OUTCOME_LABELS[action]} color="good" />
        ))}
    </Row>
);
