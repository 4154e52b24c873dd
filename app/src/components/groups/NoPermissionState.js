import { EmptyState } from '../common/EmptyState';

/** Replaces an organiser's screen for someone who opened its link, or lost their role while it was open. */
export const NoPermissionState = ({ message }) => (
    <EmptyState icon="lock-closed-outline" title="Not available" message={message} />
);
