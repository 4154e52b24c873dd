import { Banner } from '../../components/common/Banner';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { OptionForm } from '../../components/proposals/form/OptionForm';
import { OutdatedState } from '../../components/proposals/OutdatedState';
import { useProposal } from '../../hooks/proposals/useProposal';
import { editOption } from '../../services/proposalService';

const TITLE = 'Edit option';

export const EditOptionScreen = ({ route: { params } }) => {
    const proposalQuery = useProposal(params.proposalId);

    const renderForm = (proposal) => {
        const option = proposal.options.find(({ id }) => id === params.optionId);
        if (!option) {
            return (
                <Screen title={TITLE}>
                    <OutdatedState proposal={proposal} />
                </Screen>
            );
        }
        return (
            <OptionForm
                title={TITLE}
                submitLabel="Save"
                submitIcon="checkmark"
                proposal={proposal}
                initialOption={option}
                saveOption={(values) => editOption(params, values)}
            >
                {proposal.isPrivate ? null : (
                    <Banner
                        icon="refresh"
                        color="caution"
                        message="A change clears the answers to this option, and everyone is asked again."
                    />
                )}
            </OptionForm>
        );
    };

    return (
        <QueryScreen title={TITLE} query={proposalQuery} waitsForRefetch>
            {renderForm}
        </QueryScreen>
    );
};
