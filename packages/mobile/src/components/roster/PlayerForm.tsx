import type { Schemas } from '@homestand/shared/api/types';
import { playerInputSchema } from '@homestand/shared/schemas/player';
import type { ReactNode } from 'react';
import { useSavePlayer } from '../../state/roster/usePlayers';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { navigateBack } from '../common/ScreenHeader';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { FieldRow } from '../forms/FieldFrame';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { parseNumberText } from '../forms/parseNumberText';
import { ArchivePlayerButton } from './ArchivePlayerButton';
import { POSITION_OPTIONS } from './positionOptions';

const SECONDARY_POSITION_OPTIONS = [{ value: null, label: 'None' }, ...POSITION_OPTIONS];
const THROWS_OPTIONS = [
    { value: 'R', label: 'Right' },
    { value: 'L', label: 'Left' },
];
const BATS_OPTIONS = [...THROWS_OPTIONS, { value: 'S', label: 'Switch' }];

const NEW_PLAYER = { firstName: '', lastInitial: '', primaryPos: null, secondaryPos: null, bats: 'R', throws: 'R', notes: '' };

export function PlayerForm({ player }: { player?: Schemas['Player'] }): ReactNode {
    const team = useTeam();
    const savePlayer = useSavePlayer(player?.id);
    const title = player ? 'Edit player' : 'New player';
    if (!useIsStaff()) return <StaffOnlyScreen title={title} />;
    return (
        <Form
            initialValues={{
                ...NEW_PLAYER,
                ...player,
                jersey: String(player?.jersey ?? ''),
                birthYear: String(player?.birthYear ?? ''),
            }}
            schema={playerInputSchema}
            convertValues={(values) => ({
                ...values,
                jersey: parseNumberText(values.jersey),
                birthYear: parseNumberText(values.birthYear),
            })}
            errorMessages={{ DUPLICATE_JERSEY: ({ playerName, jersey }) => `${playerName} already wears #${jersey}.` }}
            errorFields={{ DUPLICATE_JERSEY: 'jersey' }}
            onSubmit={(input) => savePlayer.mutateAsync(input).then(navigateBack)}
        >
            <FormScreen title={title} subtitle={team.name} submitLabel="Save player">
                <FieldRow>
                    <FormTextField
                        name="firstName"
                        label="First name"
                        flex={2}
                        autoCapitalize="words"
                        autoComplete="off"
                        autoCorrect={false}
                        autoFocus={!player}
                    />
                    <FormTextField name="lastInitial" label="Last initial" flex={1} autoCapitalize="characters" maxLength={1} />
                </FieldRow>
                <FieldRow>
                    <FormTextField name="jersey" label="Jersey number" flex={1} inputMode="numeric" maxLength={2} />
                    <FormTextField
                        name="birthYear"
                        label="Birth year"
                        placeholder="Optional"
                        flex={1}
                        inputMode="numeric"
                        maxLength={4}
                    />
                </FieldRow>
                <FormChoiceField name="primaryPos" label="Main position" options={POSITION_OPTIONS} columnCount={5} />
                <FormChoiceField name="secondaryPos" label="Second position" options={SECONDARY_POSITION_OPTIONS} columnCount={6} />
                <FormChoiceField name="bats" label="Bats" options={BATS_OPTIONS} columnCount={3} />
                <FormChoiceField name="throws" label="Throws" options={THROWS_OPTIONS} columnCount={3} />
                <FormTextField name="notes" label="Notes" hint="Only coaches see notes and birth year." multiline />
                {player && <ArchivePlayerButton player={player} />}
            </FormScreen>
        </Form>
    );
}
