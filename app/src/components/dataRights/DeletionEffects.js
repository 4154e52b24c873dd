import { ERASURE_DELAY_DAYS } from '@sevenish/core/dataRights/deletion';
import { InfoRow } from '../common/InfoRow';

const EFFECTS = [
    {
        icon: 'eye-off-outline',
        title: 'Straight away',
        text: 'Your profile is hidden and you are signed out everywhere. You leave your groups and plans. Events you host pass to a co-host or are cancelled.',
    },
    {
        icon: 'trash-outline',
        title: `After ${ERASURE_DELAY_DAYS} days`,
        text: 'Your account and photos are erased, and any credit with a business is lost. Sign in before then to keep them.',
    },
    {
        icon: 'archive-outline',
        title: 'What stays',
        text: 'Your messages, match results and payments, shown as “Deleted user”.',
    },
];

export const DeletionEffects = () => EFFECTS.map((effect) => <InfoRow key={effect.title} {...effect} />);
