import { EmptyState } from '../common/EmptyState';

/** Replaces a host's screen for someone else who opens its link. */
export const HostsOnlyState = () => (
    <EmptyState icon="lock-closed-outline" title="For hosts only" message="Ask a host of this event to do this." />
);
