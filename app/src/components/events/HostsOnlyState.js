import { NoPermissionState } from '../common/NoPermissionState';

/** Replaces a host's screen for someone else who opens its link. */
export const HostsOnlyState = () => (
    <NoPermissionState title="For hosts only" message="Ask a host of this event to do this." />
);
