import { setStringAsync } from 'expo-clipboard';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { createCalendarFeed, eventQueries, revokeCalendarFeed } from '../../services/eventService';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { QueryView } from '../common/QueryView';
import { Quote } from '../common/Quote';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

const FEED_PATHS = [eventQueries.calendarFeed.path];

export const CalendarFeedSheet = ({ isOpen, onClose }) => {
    // The address is a secret, so it stays out of the stored cache.
    const feedQuery = useApiQuery(eventQueries.calendarFeed, { enabled: isOpen, meta: { isPersisted: false } });
    const creation = useApiMutation(createCalendarFeed, { invalidates: FEED_PATHS });
    const revocation = useApiMutation(revokeCalendarFeed, { invalidates: FEED_PATHS, successMessage: 'Link revoked.' });
    const copying = useApiMutation(setStringAsync, { successMessage: 'Link copied.' });

    const confirmRevocation = () =>
        revocation.confirmAndMutate({
            title: 'Revoke this link?',
            message: 'Calendars that use it stop updating. You can make a new link at any time.',
            confirmLabel: 'Revoke',
        });

    const renderFeed = ({ url }) =>
        url ? (
            <>
                <Quote text={url} />
                <Banner icon="key-outline" color="caution" message="Anyone with this link can see your plans." />
                <Button label="Copy link" icon="copy-outline" onPress={() => copying.mutate(url)} />
                <Button
                    label="Revoke link"
                    variant="plain"
                    color="bad"
                    isBusy={revocation.isPending}
                    onPress={confirmRevocation}
                />
            </>
        ) : (
            <Button
                label="Create private link"
                icon="link"
                isBusy={creation.isPending}
                onPress={() => creation.mutate()}
            />
        );

    return (
        <Sheet title="Your plans in your calendar" isOpen={isOpen} onClose={onClose}>
            <Row gap={12}>
                <IconDisc icon="calendar-outline" size={56} />
                <Column fills>
                    <AppText variant="small" color="quiet">
                        Add the link to your calendar app as a subscription. New plans, moves and cancellations then
                        show up by themselves.
                    </AppText>
                </Column>
            </Row>
            <QueryView query={feedQuery}>{renderFeed}</QueryView>
        </Sheet>
    );
};
