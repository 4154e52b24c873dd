import { describeOption } from '../../utils/proposals/labels';
import { Button } from '../common/Button';

export const AcceptOptionButton = ({ option, label = 'Accept', ...props }) => (
    <Button label={label} aria-label={`${label}: ${describeOption(option)}`} isCompact {...props} />
);
