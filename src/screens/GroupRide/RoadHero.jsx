import { View } from 'react-native';
import { Stack } from '../../components/Stack';
import { createStylesHook, radii, spacing, ThemeProvider } from '../../theme';
import { RoadScene } from './RoadScene';

const SCENE_HEIGHT = 160;

/**
 * A hero card whose top is the road, from edge to edge.
 *
 * @param {{ riders: import('./RoadScene').SceneRider[], isMoving: boolean, children: import('react').ReactNode }} props
 */
export function RoadHero({ riders, isMoving, children }) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <ThemeProvider scheme="dark">
        <RoadScene riders={riders} isMoving={isMoving} minHeight={SCENE_HEIGHT} />
        <Stack gap="md" style={styles.content}>
          {children}
        </Stack>
      </ThemeProvider>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.hero },
  content: { padding: spacing.xl, paddingTop: spacing.lg },
}));
