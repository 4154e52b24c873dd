import { formatDayTime } from '@sevenish/core/time/format';
import { useState } from 'react';
import { useApiList } from '../../../hooks/useApiList';
import { tournamentQueries } from '../../../services/tournamentService';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { EmptyState } from '../../common/EmptyState';
import { Icon } from '../../common/Icon';
import { QueryList } from '../../common/QueryList';
import { Row } from '../../common/Row';
import { Tabs } from '../../common/Tabs';
import { MatchCard } from './MatchCard';
import { ScheduleFilters } from './ScheduleFilters';

export const ScheduleTab = ({ tournament, onChangeTab }) => {
    const { eventId, timeZone, counts } = tournament;
    const [filter, setFilter] = useState({
        state: counts.unplayed > 0 ? 'unplayed' : 'played',
        court: null,
        entrant: null,
    });
    const params = { state: filter.state, entrantId: filter.entrant?.id, ...filter.court };
    const query = useApiList(tournamentQueries.matches(eventId, params));
    const matches = query.data?.items ?? [];
    const rows = matches.map((match, index) => ({
        id: `${match.number}`,
        match,
        startsSlot: match.startsAt !== matches[index - 1]?.startsAt,
    }));
    const isUnplayedView = filter.state === 'unplayed';

    const renderRow = ({ match, startsSlot }) => (
        <Column>
            {startsSlot ? (
                <Row gap={6}>
                    <Icon name="time" size={18} color="brand" />
                    <AppText role="heading" aria-level={2} isBold>
                        {formatDayTime(match.startsAt, { timeZone })}
                    </AppText>
                </Row>
            ) : null}
            <MatchCard tournament={tournament} match={match} showsStart={false} />
        </Column>
    );

    return (
        <>
            <Tabs
                tabs={[
                    { value: 'unplayed', label: 'To play' },
                    { value: 'played', label: 'Results' },
                ]}
                value={filter.state}
                onChange={(state) => setFilter({ ...filter, state })}
            />
            <ScheduleFilters
                tournament={tournament}
                filter={filter}
                onChange={(changes) => setFilter({ ...filter, ...changes })}
            />
            <QueryList
                key={JSON.stringify(params)}
                query={query}
                items={rows}
                renderItem={renderRow}
                empty={
                    <EmptyState
                        icon={isUnplayedView ? 'checkmark-done-outline' : 'hourglass-outline'}
                        title={isUnplayedView ? 'Nothing to play right now' : 'No results yet'}
                        message={
                            isUnplayedView
                                ? 'New matches appear here as soon as they are set.'
                                : 'Scores appear here as they come in.'
                        }
                        action={
                            isUnplayedView
                                ? {
                                      label: 'Back to the overview',
                                      variant: 'tinted',
                                      onPress: () => onChangeTab('overview'),
                                  }
                                : null
                        }
                    />
                }
            />
        </>
    );
};
