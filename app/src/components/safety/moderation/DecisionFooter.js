import { useNavigation } from '@react-navigation/native';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { decideReport, MODERATION_PATHS } from '../../../services/safetyService';
import { Button } from '../../common/Button';
import { Footer } from '../../common/Footer';
import { Row } from '../../common/Row';
import { DecisionSheet } from './DecisionSheet';

export const DecisionFooter = ({ report }) => {
    const navigation = useNavigation();
    const sheet = useDisclosure();
    const decision = useApiMutation((actions) => decideReport(report.id, actions), {
        invalidates: MODERATION_PATHS,
        successMessage: 'Report closed.',
        onSuccess: () => navigation.goBack(),
    });

    const confirmDismissal = () => {
        const question = {
            title: 'Dismiss this report?',
            message: "Nothing is removed, and the reporter is told. It can't be reopened.",
            confirmLabel: 'Dismiss',
        };
        decision.confirmAndMutate(question, []);
    };

    return (
        <Footer>
            <Row>
                <Button
                    label="Dismiss"
                    variant="outlined"
                    fills
                    disabled={decision.isPending}
                    onPress={confirmDismissal}
                />
                {report.availableActions.length > 0 ? (
                    <Button label="Take action" fills disabled={decision.isPending} onPress={sheet.open} />
                ) : null}
            </Row>
            <DecisionSheet report={report} decision={decision} isOpen={sheet.isOpen} onClose={sheet.close} />
        </Footer>
    );
};
