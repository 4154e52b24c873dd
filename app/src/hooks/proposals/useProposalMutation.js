import { useApiMutation } from '../useApiMutation';

/** Wraps a write to the proposal `proposalId`. The server itself refreshes the pinned proposals and the plans. */
export const useProposalMutation = (proposalId, write, options) =>
    useApiMutation(write, { invalidates: [`/proposals/${proposalId}`], ...options });
