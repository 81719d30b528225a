import { gameRulesSchema, type GameRules } from '@homestand/shared/schemas/gameRules';
import { getPresetRules } from '@homestand/shared/scoring/rulePresets';
import type { Dependencies } from '../../dependencies';

/** Returns the saved rules, or else the preset of the team's age group. */
export async function getTeamRules({ database }: Pick<Dependencies, 'database'>, teamId: string): Promise<GameRules> {
    const { ageGroup, rules } = await database
        .selectFrom('teams')
        .leftJoin('teamRules', 'teamRules.teamId', 'teams.id')
        .select(['ageGroup', 'rules'])
        .where('teams.id', '=', teamId)
        .executeTakeFirstOrThrow();
    return rules === null ? getPresetRules(ageGroup) : gameRulesSchema.parse(rules);
}

export async function saveTeamRules({ database }: Dependencies, teamId: string, rules: GameRules): Promise<GameRules> {
    await database
        .insertInto('teamRules')
        .values({ teamId, rules })
        .onConflict((conflict) => conflict.column('teamId').doUpdateSet({ rules }))
        .execute();
    return rules;
}
