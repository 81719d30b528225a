import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

interface ChartCardProps extends PropsWithChildren {
    title: string;
    summary?: string;
    summaryColor?: string;
    /** The chart in words, for screen readers. */
    description: string;
    renderChart: (width: number) => ReactNode;
}

/** The children appear below the chart. */
export function ChartCard({ title, summary, summaryColor, description, renderChart, children }: ChartCardProps): ReactNode {
    const [width, setWidth] = useState(0);
    return (
        <Card>
            <View style={styles.header}>
                <Text variant="overline" role="heading" isMuted style={styles.title}>
                    {title}
                </Text>
                <Text variant="label" color={summaryColor}>
                    {summary}
                </Text>
            </View>
            <View accessible role="img" aria-label={description} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
                {width > 0 && renderChart(width)}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
});
