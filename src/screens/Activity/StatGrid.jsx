import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Stack';
import { spacing } from '../../theme';

const MAX_COLUMN_COUNT = 3;

/**
 * Lays numbers out in three equal columns, or in two once large text makes one of them too wide.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function StatGrid({ children }) {
  const [gridWidth, setGridWidth] = useState(Infinity);
  const [maxContentWidth, setMaxContentWidth] = useState(0);
  const isOverflowing = maxContentWidth > gridWidth / MAX_COLUMN_COUNT;

  const measureGrid = ({ nativeEvent }) => setGridWidth(nativeEvent.layout.width);

  function measureContent({ nativeEvent: { layout } }) {
    setMaxContentWidth((width) => Math.max(width, layout.width));
  }

  return (
    <Row align="flex-start" wrap onLayout={measureGrid} style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={isOverflowing ? styles.half : styles.third}>
          <View onLayout={measureContent} style={styles.content}>
            {child}
          </View>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  third: { minWidth: '33.3%' },
  half: { minWidth: '50%' },
  content: { alignSelf: 'flex-start', paddingRight: spacing.md },
});
