import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { PITCH_PRESET_NAMES } from '@homestand/shared/pitching/presets';
import type { ReactNode } from 'react';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { AgeBandTable } from './AgeBandTable';

type PitchRules = Schemas['PitchRules'];

function listRuleSentences({ inningLimits, ...rules }: PitchRules): string[] {
    const sentences = [
        inningLimits && `At most ${formatCount(inningLimits.daily, 'inning')} in a day and ${inningLimits.threeDay} in three days.`,
        inningLimits && `More than ${formatCount(inningLimits.withoutRest, 'inning')} needs a rest day.`,
        `No pitching ${rules.maximumConsecutiveDays + 1} days in a row.`,
        rules.mayFinishBatter && 'A pitcher may finish the batter. Rest follows the first pitch to that batter.',
        rules.noCatchingPitchCount && `No catching that day after ${rules.noCatchingPitchCount} or more pitches.`,
        rules.noPitchingCatcherInnings &&
            `No pitching that day after catching in ${formatCount(rules.noPitchingCatcherInnings, 'inning')}.`,
        rules.noReturnMaximumAge && `No return to the mound at ${rules.noReturnMaximumAge} and under.`,
        rules.hasMandatoryPlay && 'Everyone gets six outs in the field and one at-bat.',
        'Scrimmages and pitches for other teams count too.',
    ];
    return sentences.filter((sentence) => typeof sentence === 'string');
}

export function PitchRulesSummary({ rules }: { rules: PitchRules }): ReactNode {
    return (
        <ScrollContent>
            <Notice
                tone="neutral"
                message={`Based on ${PITCH_PRESET_NAMES[rules.preset]}. Your coaches can adjust these limits.`}
            />
            {rules.ageBands.length > 0 && (
                <>
                    <SectionHeader title="Pitches in a day" />
                    <AgeBandTable ageBands={rules.ageBands} />
                </>
            )}
            <SectionHeader title="For every pitcher" />
            <Card tabIndex={0}>
                {listRuleSentences(rules).map((sentence) => (
                    <Text key={sentence}>{sentence}</Text>
                ))}
            </Card>
        </ScrollContent>
    );
}
