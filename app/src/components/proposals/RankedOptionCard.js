import { describeOption, describeVotes } from '../../utils/proposals/labels';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { EventDateTile } from '../events/EventDateTile';
import { OptionHeadline } from './OptionHeadline';

export const RankedOptionCard = ({ proposal, option, onPress }) => (
    <Card aria-label={`Pick ${describeOption(option)}: ${describeVotes(option)}`} onPress={onPress}>
        <Row gap={12}>
            <EventDateTile event={{ hobby: proposal.hobby, startsAt: option.at, timeZone: option.timeZone }} />
            <OptionHeadline option={option} />
            <Icon name="chevron-forward" color="brand" />
        </Row>
        <Row>
            <AvatarStack people={option.previewVoters} size={30} />
            <Column fills>
                <AppText variant="caption" color="quiet" isBold>
                    {describeVotes(option)}
                </AppText>
            </Column>
            {option.id === proposal.leadingOptionId ? <Tag label="Leading" icon="trophy" color="brandText" /> : null}
        </Row>
    </Card>
);
