import { useNotificationPermission } from '../../hooks/notices/useNotificationPermission';
import { Banner } from '../common/Banner';

/** Asks for the system permission on the member's own tap. With `showsDenial`, it also explains a refusal. */
export const PermissionBanner = ({
    prompt = 'Get an alert when someone writes or a plan changes.',
    showsDenial = false,
}) => {
    const { permission, requestPermission, openSystemSettings } = useNotificationPermission();
    if (permission === 'prompt') {
        return (
            <Banner
                isFlush
                icon="notifications-outline"
                message={prompt}
                action={{ label: 'Turn on', onPress: requestPermission }}
            />
        );
    }
    if (permission === 'denied' && showsDenial) {
        return (
            <Banner
                isFlush
                icon="notifications-off-outline"
                color="caution"
                message="Alerts are blocked on this device. Tap the bell on any tab to see what's new."
                action={openSystemSettings ? { label: 'Open settings', onPress: openSystemSettings } : null}
            />
        );
    }
    return null;
};
