import { isOpenStatus } from '@sevenish/core/events/status';
import { useMe } from '../../contexts/MeContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Banner } from '../common/Banner';
import { Section } from '../common/Section';
import { SafetyTipsSheet } from './SafetyTipsSheet';
import { SharePlanButton } from './SharePlanButton';

const ADULT_TIP = 'Meeting someone new? Stay somewhere public, make your own way there, and tell someone you trust.';
const MINOR_TIP = 'Tell a parent or carer where you will be, and bring them along if you are meeting someone new.';

export const MeetingSafetySection = ({ event }) => {
    const me = useMe();
    const sheet = useDisclosure();
    const isAttending = event.isHost || event.myAnswer === 'going' || event.myAnswer === 'maybe';
    if (!isAttending || !isOpenStatus(event.status)) {
        return null;
    }
    return (
        <Section title="Meet safely" action={{ label: 'More tips', onPress: sheet.open }}>
            <Banner icon="shield-checkmark" color="good" message={me.isMinor ? MINOR_TIP : ADULT_TIP} />
            <SharePlanButton event={event} variant="tinted" />
            <SafetyTipsSheet event={event} isOpen={sheet.isOpen} onClose={sheet.close} />
        </Section>
    );
};
