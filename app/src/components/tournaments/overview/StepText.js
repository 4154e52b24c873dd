import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';

export const StepText = ({ title, message }) => (
    <Column gap={2}>
        <AppText role="heading" aria-level={2} variant="subtitle">
            {title}
        </AppText>
        <AppText variant="small" color="quiet">
            {message}
        </AppText>
    </Column>
);
