import { useMe } from '../../contexts/MeContext';
import { Column } from '../common/Column';
import { InfoRow } from '../common/InfoRow';

const TIPS = [
    { icon: 'people', title: 'Meet in public', text: 'Choose a busy place, not a home, until you know each other.' },
    {
        icon: 'share-social',
        title: 'Tell someone you trust',
        text: 'Send them the place and time, and check in afterwards.',
    },
    { icon: 'walk', title: 'Make your own way', text: 'Arrange your own travel, so you can leave whenever you like.' },
    {
        icon: 'lock-closed',
        title: 'Keep some things private',
        text: "Don't give out your address or lend money to someone new.",
    },
];

const MINOR_TIP = {
    icon: 'hand-left',
    title: 'Bring an adult',
    text: "Ask a parent or carer to come along. We can't check anyone's age.",
};

export const SafetyTips = () => {
    const tips = useMe().isMinor ? [MINOR_TIP, ...TIPS] : TIPS;
    return (
        <Column gap={16}>
            {tips.map((tip) => (
                <InfoRow key={tip.title} color="good" {...tip} />
            ))}
        </Column>
    );
};
