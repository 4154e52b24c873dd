import { buildPlanText } from '@sevenish/core/moderation/planText';
import { useMe } from '../../contexts/MeContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { Button } from '../common/Button';

export const SharePlanButton = ({ event, ...buttonProps }) => {
    const me = useMe();
    const sharing = useApiMutation(usePlatform().shareText);
    const sharePlan = () => sharing.mutate(buildPlanText(event, { viewerId: me.id }));
    return <Button label="Share this plan" icon="share-outline" onPress={sharePlan} {...buttonProps} />;
};
