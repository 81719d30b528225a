import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { PlayEntry } from '@homestand/shared/schemas/playEvent';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { getCloseOrderOffer } from '@homestand/shared/scoring/legalEntries';
import { getPitcherChangeOffer, getRunRuleOffer, getTimeLimitOffer } from '@homestand/shared/scoring/offers';
import { radius, spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { getToneColors, useAppTheme } from '../../styles/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Offer {
    /** A declined offer stays hidden while its key is unchanged. */
    key: string;
    message: string;
    accept: { label: string; entry: PlayEntry };
    decline: { label: string; entry?: PlayEntry };
}

function listOffers(state: GameState, nowMs: number): Offer[] {
    const offers: Offer[] = [];
    const createEndOffer = (message: string, entry: PlayEntry & { reason: string }): Offer => ({
        key: `${entry.reason}-${state.inning}-${state.half}`,
        message,
        accept: { label: 'End game', entry },
        decline: { label: 'Play on' },
    });
    const runRule = getRunRuleOffer(state);
    if (runRule)
        offers.push(createEndOffer(`Run rule: ${state.teams[runRule.leadingSide].name} up by ${runRule.lead}.`, runRule.entry));
    const timeLimitEntry = getTimeLimitOffer(state, nowMs);
    if (timeLimitEntry) offers.push(createEndOffer('The time limit has passed.', timeLimitEntry));

    const pitcherChange = getPitcherChangeOffer(state);
    if (pitcherChange && !state.rules.isCoachPitch) {
        offers.push({
            key: 'plannedPitcher',
            message: `${formatPlayerName(pitcherChange.player)} is planned to pitch.`,
            accept: { label: 'Bring in', entry: pitcherChange.confirmEntry },
            decline: { label: 'Not now', entry: pitcherChange.declineEntry },
        });
    }
    const closeOrderEntry = getCloseOrderOffer(state);
    if (closeOrderEntry) {
        offers.push({
            key: `closeOrder-${closeOrderEntry.side}-${closeOrderEntry.batterCount}`,
            message: 'Is the leadoff batter up again?',
            accept: { label: 'Yes', entry: closeOrderEntry },
            decline: { label: 'No' },
        });
    }
    return offers;
}

interface OfferBannerProps {
    state: GameState;
    onRecord: (entry: PlayEntry) => void;
}

/** An offer never blocks the pitch pad: the scorer can ignore it and keep scoring. */
export function OfferBanner({ state, onRecord }: OfferBannerProps): ReactNode {
    const { backgroundColor, color } = getToneColors(useAppTheme().colors, 'warning');
    const [declinedKeys, setDeclinedKeys] = useState<string[]>([]);
    const nowMs = useNow();
    const offer = listOffers(state, nowMs).find(({ key }) => !declinedKeys.includes(key));
    if (!offer) return null;
    return (
        <View role="alert" style={[styles.banner, { backgroundColor }]}>
            <Text variant="label" color={color} numberOfLines={3} maxFontSizeMultiplier={1.2} style={styles.message}>
                {offer.message}
            </Text>
            {[offer.decline, offer.accept].map(({ label, entry }, index) => (
                <Touchable
                    key={label}
                    style={[styles.action, index === 1 && { backgroundColor: color }]}
                    onPress={() => (entry ? onRecord(entry) : setDeclinedKeys([...declinedKeys, offer.key]))}
                >
                    <Text variant="label" color={index === 1 ? backgroundColor : color} maxFontSizeMultiplier={1.2}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.xs,
        paddingLeft: spacing.md,
        borderRadius: radius.button,
    },
    message: { flex: 1 },
    action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 10, borderRadius: radius.control },
});
