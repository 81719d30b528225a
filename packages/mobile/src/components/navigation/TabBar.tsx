import { radius } from '@homestand/shared/theme/tokens';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const BAR_PADDING = 2;
const TABS: { routeName: string; label: string; icon: IconName }[] = [
    { routeName: 'index', label: 'Home', icon: 'home-variant' },
    { routeName: 'schedule', label: 'Schedule', icon: 'calendar-month' },
    { routeName: 'roster', label: 'Roster', icon: 'account-group' },
    { routeName: 'games', label: 'Games', icon: 'scoreboard' },
    { routeName: 'media', label: 'Media', icon: 'image-multiple' },
    { routeName: 'stats', label: 'Stats', icon: 'chart-box' },
    { routeName: 'more', label: 'More', icon: 'dots-horizontal' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const { colors } = useAppTheme();
    const activeRouteName = state.routes[state.index]?.name;
    const safeAreaPadding = {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left + BAR_PADDING,
        paddingRight: insets.right + BAR_PADDING,
    };
    return (
        <View role="tablist" style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }, safeAreaPadding]}>
            {TABS.map(({ routeName, label, icon }) => {
                const isActive = routeName === activeRouteName;
                const color = isActive ? colors.primary : colors.muted;
                return (
                    <Touchable
                        key={routeName}
                        role="tab"
                        aria-selected={isActive}
                        style={styles.tab}
                        onPress={() => navigation.navigate(routeName)}
                    >
                        <View style={[styles.indicator, isActive && { backgroundColor: colors.activeTab }]}>
                            <Icon name={icon} color={color} />
                        </View>
                        <Text
                            color={color}
                            numberOfLines={1}
                            allowFontScaling={false}
                            style={[styles.label, isActive && styles.activeLabel]}
                        >
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1 },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
    indicator: { width: 44, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    label: { fontFamily: fonts.medium, fontSize: 10.5, lineHeight: 14 },
    activeLabel: { fontFamily: fonts.bold },
});
