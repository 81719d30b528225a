import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { generateRecap } from '@homestand/shared/stats/recap';
import type { ReactNode } from 'react';
import { usePlayers } from '../../state/roster/usePlayers';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';

export function RecapView({ log }: { log: GameLog }): ReactNode {
    const recap = generateRecap(log, usePlayers().data);
    if (!recap)
        return (
            <EmptyState icon="newspaper-variant-outline" title="Still playing" message="The recap is ready after the last out." />
        );
    return (
        <Card>
            <Text variant="title" role="heading">
                {recap.headline}
            </Text>
            {recap.paragraphs.map((paragraph) => (
                <Text key={paragraph} selectable>
                    {paragraph}
                </Text>
            ))}
        </Card>
    );
}
