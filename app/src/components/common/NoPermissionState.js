import { EmptyState } from './EmptyState';

/** Replaces a screen for someone who opened its link without access, or lost access while it was open. */
export const NoPermissionState = ({ title = 'Not available', message }) => (
    <EmptyState icon="lock-closed-outline" title={title} message={message} />
);
