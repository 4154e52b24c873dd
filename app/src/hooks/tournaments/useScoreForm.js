import { formatCount } from '@sevenish/core/common/text';
import { isBracketMatch } from '@sevenish/core/tournaments/matches';
import { createDraft, listDraftPairs, needsShootout, parseDraft } from '@sevenish/core/tournaments/scoreDraft';
import { formatResult, getResultError } from '@sevenish/core/tournaments/scoring';
import { useRef, useState } from 'react';
import { useConfirm } from '../../contexts/ConfirmContext';
import { previewResult, saveResult } from '../../services/tournamentService';
import { showSuccessToast } from '../../utils/toasts';
import { useDiscardGuard } from '../useDiscardGuard';
import { useTournamentMutation } from './useTournamentMutation';

const describeMatch = ({ label, sides, result }, scoring) =>
    `${label}: ${sides[0].label} v ${sides[1].label}, ${formatResult(result, scoring)}`;

/**
 * Holds the score that is being typed for `match`. The draft survives a failed save. It is saved against the
 * version that was on screen when typing began, so a live update cannot lead to a silent overwrite.
 */
export function useScoreForm(tournament, match, { onSaved }) {
    const { scoring, canScore } = tournament;
    const rules = { needsWinner: isBracketMatch(match) };
    const confirm = useConfirm();
    const [edit, setEdit] = useState(null);
    const [error, setError] = useState(null);
    const isSavedRef = useRef(false);
    const draft = edit?.draft ?? createDraft(match.result);
    const version = edit?.version ?? match.version;
    useDiscardGuard({ isDirty: edit !== null, isSaved: () => isSavedRef.current });

    const confirmClearing = (clearedMatches) =>
        confirm({
            title: `This clears ${formatCount(clearedMatches.length, 'later result')}`,
            message: clearedMatches.map((cleared) => describeMatch(cleared, scoring)).join('\n\n'),
            confirmLabel: 'Correct and clear',
        });

    /** Resolves to the saved match, or to null if the host declines to clear later results. */
    const submitResult = async (eventId, input) => {
        const clearedMatches = match.result && tournament.isHost ? (await previewResult(eventId, input)).items : [];
        if (clearedMatches.length > 0 && !(await confirmClearing(clearedMatches))) {
            return null;
        }
        return saveResult(eventId, { ...input, clearedMatchNumbers: clearedMatches.map(({ number }) => number) });
    };

    const mutation = useTournamentMutation(tournament, submitResult, {
        onError(refusal) {
            setError(refusal.status === 0 ? `${refusal.message} Your score is still here.` : refusal.message);
            if (refusal.code === 'match_changed') {
                // The member has now been told, so the next save uses the version on screen.
                setEdit((current) => current && { draft: current.draft });
            }
        },
        onSuccess(savedMatch) {
            if (savedMatch) {
                isSavedRef.current = true;
                setEdit(null);
                showSuccessToast(canScore || savedMatch.result ? 'Result saved.' : 'Score reported.');
                onSaved(savedMatch);
            }
        },
    });

    const sendResult = (result) => {
        setError(null);
        mutation.mutate({ number: match.number, version, result });
    };

    return {
        draft,
        error,
        isDirty: edit !== null,
        isSaving: mutation.isPending,
        pairs: listDraftPairs(draft, scoring),
        hasShootout: needsShootout(draft, scoring, rules),
        sendResult,
        changeDraft(changes) {
            isSavedRef.current = false;
            setError(null);
            setEdit({ version, draft: { ...draft, ...changes } });
        },
        discardDraft() {
            setError(null);
            setEdit(null);
        },
        sendDraft() {
            const result = parseDraft(draft, scoring, rules);
            const resultError = result ? getResultError(result, scoring, rules) : 'Enter the score first.';
            if (resultError) {
                setError(resultError);
            } else {
                sendResult(result);
            }
        },
    };
}
