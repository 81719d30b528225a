import { isInningEmpty } from '@homestand/shared/lineup/editDefense';
import {
    findFairnessWarnings,
    findInningWarnings,
    findPitchLimitWarnings,
    isDefenseComplete,
} from '@homestand/shared/lineup/warnings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LineupEditor } from '../../state/lineups/useLineupEditor';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { AllInningsGrid } from './AllInningsGrid';
import { WarningList } from './WarningList';

/** Innings that are not started yet get no warning, and fairness is judged only once the whole game is set. */
function listWarnings({ lineup: { defense }, rotation, getName, hasMandatoryPlay }: LineupEditor): string[] {
    return [
        ...findPitchLimitWarnings(rotation, defense, getName),
        ...defense.flatMap((inningDefense, inningIndex) =>
            isInningEmpty(inningDefense) ? [] : findInningWarnings(rotation, defense, inningIndex, getName)
        ),
        ...(isDefenseComplete(rotation, defense) ? findFairnessWarnings(rotation, defense, getName, hasMandatoryPlay) : []),
    ];
}

export function AllInningsView({ editor }: { editor: LineupEditor }): ReactNode {
    return (
        <ScrollContent>
            <AllInningsGrid editor={editor} />
            {editor.canEdit && (
                <>
                    <WarningList warnings={listWarnings(editor)} />
                    <RowCard>
                        <ListRow icon="scale-balance" title="Season playing time" onPress={() => router.push('/playing-time')} />
                    </RowCard>
                </>
            )}
        </ScrollContent>
    );
}
