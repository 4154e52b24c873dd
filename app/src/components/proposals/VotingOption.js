import { isUpcomingOption } from '@sevenish/core/proposals/rules';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { OptionLink } from './OptionLink';
import { VoteButtons } from './VoteButtons';

export const VotingOption = ({ proposal, option, now }) => {
    const styles = useStyles();
    const isLeading = option.id === proposal.leadingOptionId;
    return (
        <Column style={[styles.option, isLeading && styles.leadingOption]}>
            {isLeading ? (
                <Row gap={4} style={styles.badge}>
                    <Icon name="trophy" size={11} color="onBrand" />
                    <AppText variant="caption" color="onBrand" isBold allowFontScaling={false}>
                        Leading
                    </AppText>
                </Row>
            ) : null}
            <OptionLink proposalId={proposal.id} option={option}>
                <AvatarStack people={option.previewVoters} size={30} />
                <Icon name="chevron-forward" size={16} color="quiet" />
            </OptionLink>
            {isUpcomingOption(option, now) ? (
                <VoteButtons proposalId={proposal.id} option={option} />
            ) : (
                <AppText variant="small" color="quiet">
                    This time has passed.
                </AppText>
            )}
        </Column>
    );
};

const useStyles = createThemedStyles((colors) => ({
    option: { marginTop: 4, padding: 10, borderWidth: 1, borderRadius: 14, borderColor: colors.outline },
    leadingOption: { borderColor: colors.brand },
    // It overlaps the border, so a change of leader moves no button while a member is voting.
    badge: {
        position: 'absolute',
        top: -9,
        right: 12,
        paddingHorizontal: 8,
        paddingVertical: 1,
        borderRadius: 9,
        backgroundColor: colors.brandText,
    },
}));
