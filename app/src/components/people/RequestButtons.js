import { Button } from '../common/Button';
import { Row } from '../common/Row';

/** Accept and Decline for an incoming `bond`, or Cancel for an outgoing one. `actions` come from useBondActions. */
export const RequestButtons = ({ bond, actions }) => {
    const bindMutation = (mutation) => ({
        isBusy: mutation.isPending && mutation.variables === bond.id,
        onPress: () => mutation.mutate(bond.id),
    });
    if (bond.direction === 'outgoing') {
        return (
            <Button
                label="Cancel request"
                icon="close"
                variant="tinted"
                color="text"
                {...bindMutation(actions.cancel)}
            />
        );
    }
    return (
        <Row gap={12}>
            <Button label="Accept" icon="checkmark" fills {...bindMutation(actions.accept)} />
            <Button label="Decline" variant="tinted" color="text" fills {...bindMutation(actions.decline)} />
        </Row>
    );
};
