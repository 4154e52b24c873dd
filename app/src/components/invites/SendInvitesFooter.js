import { formatCount } from '@sevenish/core/common/text';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';

export const SendInvitesFooter = ({ count, ...buttonProps }) => (
    <Footer>
        <Button
            label={count > 0 ? `Send ${formatCount(count, 'invite')}` : 'Send invites'}
            icon="paper-plane"
            {...buttonProps}
        />
    </Footer>
);
