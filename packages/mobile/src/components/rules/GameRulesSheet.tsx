import type { GameRules } from '@homestand/shared/schemas/gameRules';
import { useState, type ReactNode } from 'react';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { RulesEditor } from './RulesEditor';

interface GameRulesSheetProps {
    initialRules: GameRules;
    onSave: (rules: GameRules) => void;
    onClose: () => void;
}

/** Closing the sheet in any way keeps the changes, because its button is usually scrolled out of view. */
export function GameRulesSheet({ initialRules, onSave, onClose }: GameRulesSheetProps): ReactNode {
    const [rules, setRules] = useState(initialRules);
    const finishEditing = (): void => (rules === initialRules ? onClose() : onSave(rules));
    return (
        <Sheet title="This game’s rules" onClose={finishEditing}>
            <Text isMuted>Changes apply to this game only.</Text>
            <RulesEditor rules={rules} onChange={setRules} />
            <Button variant="accent" label="Done" onPress={finishEditing} />
        </Sheet>
    );
}
