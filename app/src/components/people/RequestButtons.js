import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { Slot } from '../common/Slot';

/** Accept and Decline for an incoming `bond`, or Cancel for an outgoing one. `actions` come from useBondActions. */
export const RequestButtons = ({ bond, actions }) => {
    const bindMutation = (mutation) => ({
        isBusy: mutation.isPending && mutation.variables === bond.id,
        onPress: () => mutation.mutate(bond.id),
    });
    return (
        <>
            <Slot name="bondRequest.details" bond={bond} />
            {bond.direction === 'outgoing' ? (
                <Button
                    label="Cancel request"
                    icon="close"
                    variant="tinted"
                    color="text"
                    {...bindMutation(actions.cancel)}
                />
            ) : (
                <Row gap={12}>
                    <Button label="Accept" icon="checkmark" fills {...bindMutation(actions.accept)} />
                    <Button label="Decline" variant="tinted" color="text" fills {...bindMutation(actions.decline)} />
                </Row>
            )}
        </>
    );
};
