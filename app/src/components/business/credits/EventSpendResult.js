import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Footer } from '../../common/Footer';
import { IconDisc } from '../../common/IconDisc';
import { PersonRow } from '../../common/PersonRow';
import { Row } from '../../common/Row';
import { ScrollContent } from '../../common/ScrollContent';

const OUTCOMES = [
    {
        key: 'insufficient',
        icon: 'alert-circle',
        color: 'caution',
        title: 'Too little credit',
        note: 'Nothing was taken. Spend for this event again once they have topped up.',
    },
    {
        key: 'spent',
        icon: 'checkmark-circle',
        color: 'good',
        title: 'Credit spent',
        note: 'Each of them has been told.',
    },
    { key: 'alreadySpent', icon: 'time', color: 'quiet', title: 'Spent earlier', note: 'Nothing more was taken.' },
];

export const EventSpendResult = ({ result, onDone }) => (
    <>
        <ScrollContent>
            {OUTCOMES.filter(({ key }) => result[key].length > 0).map(({ key, icon, color, title, note }) => (
                <Card key={key}>
                    <Row gap={12}>
                        <IconDisc icon={icon} color={color} />
                        <Column gap={0} fills>
                            <AppText role="heading" aria-level={2} isBold>
                                {title} ({result[key].length})
                            </AppText>
                            <AppText variant="small" color="quiet">
                                {note}
                            </AppText>
                        </Column>
                    </Row>
                    {result[key].map((person) => (
                        <PersonRow key={person.id} person={person} avatarSize={40} />
                    ))}
                </Card>
            ))}
        </ScrollContent>
        <Footer>
            <Button label="Done" onPress={onDone} />
        </Footer>
    </>
);
