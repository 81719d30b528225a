import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View, type SectionListProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { useScrollProps, type ScrollOptions } from './ScrollContent';
import { SectionHeader } from './SectionHeader';

export interface CardSection<Item> {
    title?: string;
    data: Item[];
}

type ListProps<Item> = Pick<
    SectionListProps<Item>,
    'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'onEndReached'
>;

interface CardListProps<Item> extends ScrollOptions, ListProps<Item> {
    sections: CardSection<Item>[];
    renderRow: (item: Item) => ReactNode;
}

/** A virtualized list that draws each non-empty section as one card. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactNode {
    const { sections, renderRow, hasFloatingButton, isRefreshable, ...listProps } = props;
    const { colors } = useAppTheme();
    const cardColors = { backgroundColor: colors.card, borderColor: colors.border };
    return (
        <SectionList<Item, CardSection<Item>>
            {...useScrollProps({ hasFloatingButton, isRefreshable })}
            {...listProps}
            sections={sections.filter(({ data }) => data.length > 0)}
            initialNumToRender={24}
            stickySectionHeadersEnabled={false}
            keyExtractor={({ id }) => id}
            renderSectionHeader={({ section }) =>
                section.title ? (
                    <View style={styles.header}>
                        <SectionHeader title={section.title} />
                    </View>
                ) : null
            }
            renderItem={({ item, index, section }) => (
                <View
                    style={[styles.row, cardColors, index === 0 && styles.first, index === section.data.length - 1 && styles.last]}
                >
                    {index > 0 && <Divider bold />}
                    {renderRow(item)}
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    header: { marginBottom: spacing.md },
    row: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
    first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
        marginBottom: spacing.md,
    },
});
