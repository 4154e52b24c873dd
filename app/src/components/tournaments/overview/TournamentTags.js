import { FORMAT_LABELS } from '@sevenish/core/tournaments/labels';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { getStatusTag } from '../tournamentTexts';

export const TournamentTags = ({ tournament, children }) => (
    <Row wraps>
        <Tag {...getStatusTag(tournament)} />
        {tournament.isNational ? <Tag icon="flag" label="National" color="brandText" /> : null}
        {children}
        {tournament.format ? <Tag label={FORMAT_LABELS[tournament.format.kind]} /> : null}
    </Row>
);
