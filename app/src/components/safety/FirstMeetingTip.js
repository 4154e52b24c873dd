import { getTint, MIN_TOUCH_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useStoredState } from '../../hooks/useStoredState';
import { eventQueries } from '../../services/eventService';
import { safetyQueries } from '../../services/safetyService';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { SafetyTipsSheet } from './SafetyTipsSheet';

/** A dismissible tip in a private thread, shown while the two members' first meetup is ahead. */
export const FirstMeetingTip = ({ thread }) => {
    const styles = useStyles();
    const sheet = useDisclosure();
    const [isDismissed, setIsDismissed, isLoaded] = useStoredState(`firstMeetingTip:${thread.id}`, false);
    const isEnabled = thread.kind === 'private' && isLoaded && !isDismissed;
    const eventId = useApiQuery(safetyQueries.firstMeeting(thread.id), { enabled: isEnabled }).data?.eventId;
    const { data: event } = useApiQuery(eventQueries.event(eventId), { enabled: isEnabled && Boolean(eventId) });
    if (!isEnabled || !event) {
        return null;
    }
    return (
        <Row gap={0} style={styles.bar}>
            <Touchable onPress={sheet.open} style={styles.tip}>
                <Icon name="shield-checkmark" size={24} color="good" />
                <AppText variant="small" style={styles.text}>
                    First time meeting? Pick somewhere public and{' '}
                    <AppText variant="small" color="good" isBold>
                        share this plan
                    </AppText>
                    .
                </AppText>
            </Touchable>
            <IconButton icon="close" label="Hide safety tip" color="quiet" onPress={() => setIsDismissed(true)} />
            <SafetyTipsSheet event={event} isOpen={sheet.isOpen} onClose={sheet.close} />
        </Row>
    );
};

const useStyles = createThemedStyles((colors) => ({
    bar: { paddingLeft: 16, paddingRight: 4, paddingVertical: 4, backgroundColor: getTint(colors.good) },
    tip: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: MIN_TOUCH_SIZE },
    text: { flex: 1 },
}));
