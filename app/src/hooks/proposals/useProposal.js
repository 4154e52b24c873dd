import { proposalQueries } from '../../services/proposalService';
import { useApiQuery } from '../useApiQuery';

/** Reads a proposal. The server reports its changes to every member of the thread, so no watch is needed. */
export const useProposal = (proposalId) => useApiQuery(proposalQueries.proposal(proposalId));
