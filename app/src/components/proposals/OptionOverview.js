import { useNavigation } from '@react-navigation/native';
import { isUpcomingOption } from '@sevenish/core/proposals/rules';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { MapPreview } from '../map/MapPreview';
import { OptionEditButtons } from './OptionEditButtons';
import { OptionHeadline } from './OptionHeadline';
import { VoteButtons } from './VoteButtons';

/** An option's map, time and place, with everything that the viewer can do with it. */
export const OptionOverview = ({ proposal, option }) => {
    const navigation = useNavigation();
    const isOpen = isUpcomingOption(option, useNow()) && proposal.status === 'open';
    const target = { proposalId: proposal.id, optionId: option.id };
    return (
        <Column gap={12}>
            <MapPreview point={option.point} hobbyName={proposal.hobby.name} height={proposal.isPrivate ? 320 : 150} />
            <Row>
                <OptionHeadline option={option} />
                {option.id === proposal.leadingOptionId ? (
                    <Tag label="Leading" icon="trophy" color="brandText" />
                ) : null}
            </Row>
            {isOpen && !proposal.isPrivate ? <VoteButtons proposalId={proposal.id} option={option} /> : null}
            {isOpen && proposal.canPick ? (
                <Button
                    label="Pick this option"
                    icon="trophy"
                    onPress={() => navigation.navigate('ProposalEvent', target)}
                />
            ) : null}
            {option.canEdit ? <OptionEditButtons target={target} canRemove={proposal.options.length > 1} /> : null}
        </Column>
    );
};
