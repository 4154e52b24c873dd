import { findGroup, loadGroup, lockGroup } from '../../groups/groupAccess.js';
import { closeGroup } from '../../groups/groups.js';
import { loadPresentedGroup } from '../../groups/presentGroups.js';

async function loadTarget(context, reporter, groupId) {
    const group = await loadGroup(context, reporter.id, groupId);
    const { leader } = await loadPresentedGroup(context, reporter, groupId);
    return {
        record: group,
        subjectId: group.leaderId,
        groupId,
        person: leader,
        title: group.name,
    };
}

const collectEvidence = (tx, group) =>
    [
        { field: 'name', body: group.name },
        { field: 'photo', fileId: group.coverFileId },
        { field: 'description', body: group.description },
        { field: 'hobbies', body: group.hobbyName },
        { field: 'place', body: group.areaLabel },
    ].map((entry) => ({ ...entry, authorId: group.leaderId }));

// The viewer and actor ids are null, so that a moderator is never named to the group.
export const groupTarget = {
    loadTarget,
    collectEvidence,
    findContent: (context, groupId) => findGroup(context, null, groupId),
    removeContent: async (tx, group) => closeGroup(tx, await lockGroup(tx, null, group.id), null),
};
