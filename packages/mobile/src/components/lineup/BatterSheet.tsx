import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LineupEditor } from '../../state/lineups/useLineupEditor';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { listBatterMoves } from './batterMoves';

interface BatterSheetProps {
    editor: LineupEditor;
    playerId: string;
    onClose: () => void;
}

export function BatterSheet({ editor, playerId, onClose }: BatterSheetProps): ReactNode {
    return (
        <Sheet title={editor.getName(playerId)} onClose={onClose}>
            <View>
                {listBatterMoves(editor.lineup, playerId).map(({ label, icon, group, index }) => (
                    <ListRow
                        key={label}
                        icon={icon}
                        title={label}
                        trailing={null}
                        onPress={() => {
                            editor.movePlayers([playerId], group, index);
                            onClose();
                        }}
                    />
                ))}
            </View>
        </Sheet>
    );
}
