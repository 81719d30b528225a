import { radius, spacing } from '@homestand/shared/theme/tokens';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
    const { colors } = useAppTheme();
    return <View {...props} style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]} />;
}

/** A card of a few rows with dividers. Use `CardList` when the number of rows is unbounded. */
export function RowCard({ children, style, ...props }: ViewProps): ReactNode {
    return (
        <Card {...props} style={[styles.rows, style]}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
                    {index > 0 && <Divider bold />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
    rows: { paddingVertical: 0, gap: 0 },
});
