import { api } from './api';

const getOptionPath = ({ proposalId, optionId }) => `/proposals/${proposalId}/options/${optionId}`;

// A `target` is `{ proposalId, optionId }`.

export const proposalQueries = {
    proposal: (proposalId) => ({ path: `/proposals/${proposalId}` }),
    openProposals: (threadId) => ({ path: `/threads/${threadId}/proposals` }),
    votes: (target, answer) => ({ path: `${getOptionPath(target)}/votes`, params: { answer } }),
    eventDraft: (target) => ({ path: `${getOptionPath(target)}/draft` }),
    threadSuggestions: (threadId, hobby) => ({ path: `/threads/${threadId}/meetup-suggestions`, params: { hobby } }),
    memberSuggestions: (userId) => ({ path: `/members/${userId}/meetup-suggestions` }),
    bondProposal: (bondId) => ({ path: `/bonds/${bondId}/proposal` }),
};

export const createProposal = (threadId, input) => api.post(`/threads/${threadId}/proposals`, input);

export const updateProposal = (proposalId, settings) => api.patch(`/proposals/${proposalId}`, settings);

export const declineProposal = (proposalId) => api.post(`/proposals/${proposalId}/decline`);

export const withdrawProposal = (proposalId) => api.post(`/proposals/${proposalId}/withdraw`);

export const addOption = (proposalId, option) => api.post(`/proposals/${proposalId}/options`, option);

export const editOption = (target, option) => api.put(getOptionPath(target), option);

export const removeOption = (target) => api.delete(getOptionPath(target));

export const castVote = (target, answer) => api.put(`${getOptionPath(target)}/vote`, { answer });

export const publishOption = (target, eventInput) => api.post(`${getOptionPath(target)}/event`, eventInput);

export const sendBondProposal = (addresseeId, input) => api.post('/bond-proposals', { ...input, addresseeId });

export const acceptBondProposal = (bondId, optionId) => api.post(`/bonds/${bondId}/proposal/accept`, { optionId });
