import { formatDayTime } from '@sevenish/core/time/format';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SettingsRow } from '../common/SettingsRow';

/** Shows the message's own `meetup` while `query` loads or has failed. A tap retries. */
export const PlaceholderCard = ({ message: { body, meetup }, query }) => (
    <Card>
        <SettingsRow
            icon="calendar-outline"
            title={body || formatDayTime(meetup.at)}
            description={meetup.label}
            trailing={query.error ? <Icon name="refresh" color="brandText" /> : null}
            onPress={() => query.refetch()}
        />
    </Card>
);
