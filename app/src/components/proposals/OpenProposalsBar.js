import { useState } from 'react';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNow } from '../../hooks/useNow';
import { proposalQueries } from '../../services/proposalService';
import { describeStanding, hasUnansweredOption } from '../../utils/proposals/labels';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

/** Pins the open proposals above a thread, one at a time. Each tap jumps to it and moves on to the next. */
export const OpenProposalsBar = ({ thread, onJump }) => {
    const styles = useStyles();
    const now = useNow();
    const [tapCount, setTapCount] = useState(0);
    const { data } = useApiQuery(proposalQueries.openProposals(thread.id));
    const proposals = data?.items.filter(({ closesAt }) => new Date(closesAt) > now) ?? [];
    if (proposals.length === 0) {
        return null;
    }
    const index = tapCount % proposals.length;
    const proposal = proposals[index];

    const jumpToProposal = () => {
        onJump(proposal.seq);
        setTapCount(tapCount + 1);
    };

    return (
        <Touchable onPress={jumpToProposal} style={styles.bar}>
            <IconDisc icon="calendar" size={32} />
            <Column gap={0} fills>
                <AppText variant="caption" color="brandText" isBold>
                    {proposals.length > 1 ? `Open proposal ${index + 1} of ${proposals.length}` : 'Open proposal'}
                </AppText>
                <AppText variant="small" numberOfLines={1}>
                    {describeStanding(proposal)}
                </AppText>
            </Column>
            {hasUnansweredOption(proposal, now) ? <Tag label="Answer" color="brandText" /> : null}
        </Touchable>
    );
};

const useStyles = createThemedStyles((colors) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderBottomWidth: 1,
        borderColor: colors.outline,
    },
}));
