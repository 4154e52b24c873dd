import { registerFileRoutes } from './fileRoutes.js';
import { deleteUnclaimedFiles } from './files.js';
import { avatarPurpose } from './profilePhoto.js';
import { removeStoredFiles } from './storage.js';

export const filesFeature = {
    routes: [registerFileRoutes],
    filePurposes: { avatar: avatarPurpose },
    jobs: {
        removeStoredFiles: { run: removeStoredFiles },
        deleteUnclaimedFiles: { run: deleteUnclaimedFiles, cron: '20 3 * * *' },
    },
};
