import { useNavigation } from '@react-navigation/native';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { PEOPLE_PATHS } from '../../services/peopleService';
import { acceptBondProposal, proposalQueries } from '../../services/proposalService';
import { AGREED_MESSAGE } from '../../utils/proposals/labels';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { AcceptOptionButton } from './AcceptOptionButton';
import { CardFrame } from './CardFrame';
import { OptionHeadline } from './OptionHeadline';
import { OptionsMap } from './OptionsMap';

/** The proposal on a pending `bond`, if it has one. Choosing a time also accepts the request. */
export const BondProposalPanel = ({ bond }) => {
    const navigation = useNavigation();
    const proposal = useApiQuery(proposalQueries.bondProposal(bond.id)).data?.proposal;
    const acceptance = useApiMutation((optionId) => acceptBondProposal(bond.id, optionId), {
        invalidates: PEOPLE_PATHS,
        successMessage: AGREED_MESSAGE,
        onSuccess: ({ threadId }) => navigation.navigate('Thread', { threadId }),
    });
    if (!proposal) {
        return null;
    }
    const { title, hobby, options } = proposal;
    const isIncoming = bond.direction === 'incoming';

    return (
        <>
            <CardFrame
                hobbyName={hobby.name}
                title={title}
                subtitle={isIncoming ? "Pick a time and it's on" : 'Your plan'}
            >
                <OptionsMap options={options} hobbyName={hobby.name} />
                {options.map((option) => (
                    <Row key={option.id}>
                        <OptionHeadline option={option} />
                        {isIncoming ? (
                            <AcceptOptionButton
                                option={option}
                                label="I'm in"
                                isBusy={acceptance.isPending && acceptance.variables === option.id}
                                onPress={() => acceptance.mutate(option.id)}
                            />
                        ) : null}
                    </Row>
                ))}
            </CardFrame>
            {isIncoming ? (
                <AppText variant="caption" color="quiet" isCentered>
                    Or accept the bond and settle the time in your chat.
                </AppText>
            ) : null}
        </>
    );
};
