import { capitalize } from '@sevenish/core/common/text';
import { formatPoints, getShootoutName } from '@sevenish/core/tournaments/scoring';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { ActionSheet } from '../../common/ActionSheet';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { ScorePairField } from './ScorePairField';

const CHESS_SCORES = [
    ['1', '0'],
    ['0.5', '0.5'],
    ['0', '1'],
];

/** The fields of a score. `form` comes from useScoreForm. */
export const ScoreFields = ({ scoring, sides, form: { draft, pairs, hasShootout, changeDraft } }) => {
    const forfeitSheet = useDisclosure();
    const forfeitLabels = {
        home: `${sides[0].label} forfeited`,
        away: `${sides[1].label} forfeited`,
        both: 'Neither side turned up',
    };
    if (draft.forfeit) {
        return (
            <Banner
                icon="flag-outline"
                color="caution"
                message={forfeitLabels[draft.forfeit]}
                action={{ label: 'Enter a score', onPress: () => changeDraft({ forfeit: null }) }}
            />
        );
    }

    const renderChessScore = (pair) => (
        <Column key={pair.join()} fills>
            <Chip
                role="radio"
                label={pair.map(Number).map(formatPoints).join('–')}
                isSelected={pair.join() === pairs[0].join()}
                onPress={() => changeDraft({ scores: [pair] })}
            />
        </Column>
    );

    const renderPair = (pair, pairIndex) => (
        <ScorePairField
            key={pairIndex}
            label={scoring.preset === 'sets' ? `Set ${pairIndex + 1}` : 'Score'}
            sides={sides}
            value={pair}
            onChange={(value) =>
                changeDraft({ scores: [...pairs.slice(0, pairIndex), value, ...draft.scores.slice(pairIndex + 1)] })
            }
        />
    );

    return (
        <>
            {scoring.preset === 'chess' ? (
                <Row role="radiogroup" aria-label="Result">
                    {CHESS_SCORES.map(renderChessScore)}
                </Row>
            ) : (
                pairs.map(renderPair)
            )}
            {hasShootout ? (
                <ScorePairField
                    label={capitalize(getShootoutName(scoring))}
                    sides={sides}
                    value={draft.shootout}
                    onChange={(shootout) => changeDraft({ shootout })}
                />
            ) : null}
            <Button
                label="Record a forfeit"
                variant="plain"
                color="quiet"
                icon="flag-outline"
                isCompact
                onPress={forfeitSheet.open}
            />
            <ActionSheet
                title="Record a forfeit"
                isOpen={forfeitSheet.isOpen}
                onClose={forfeitSheet.close}
                actions={Object.entries(forfeitLabels).map(([forfeit, title]) => ({
                    icon: 'flag-outline',
                    title,
                    onPress: () => changeDraft({ forfeit }),
                }))}
            />
        </>
    );
};
