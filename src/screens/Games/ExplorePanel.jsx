import { View } from 'react-native';
import { Stack } from '../../components/Stack';
import { createStylesHook, radii, spacing } from '../../theme';
import { ExploreProgress } from './ExploreProgress';
import { ExploreScene } from './ExploreScene';
import { FactCard, QuestionCard } from './LandmarkCards';
import { useGameValue } from './useLiveGame';

/** Explore during the ride: the view, and below it the road or the card of a landmark. */
export function ExplorePanel() {
  const styles = useStyles();
  const card = useGameValue((game) => game.card);
  return (
    <View style={styles.panel}>
      <ExploreScene hasControls={card === null} />
      <Stack style={styles.body}>
        {card === null ? <ExploreProgress /> : null}
        {card?.type === 'fact' ? <FactCard index={card.index} /> : null}
        {card?.type === 'question' ? <QuestionCard index={card.index} /> : null}
      </Stack>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  body: { paddingHorizontal: spacing.md, paddingVertical: 10 },
}));
